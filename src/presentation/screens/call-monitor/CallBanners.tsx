import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { openAppLink } from '../../../infrastructure/services/app/links.service';
import {
  dismissCallAlert,
  getCallAlertStore,
  type CallAlert,
} from '../../../infrastructure/services/call-monitor/call-alerts';
import { formatCallerNumber } from '../../../infrastructure/services/phonebook/caller-number';
import { IconButton } from '../../components/IconButton';
import { SwipeToDismiss } from '../../components/SwipeToDismiss';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useApp } from '../../hooks/useApp';
import { joinDetails } from '../../hooks/useFormat';
import { useSetting } from '../../hooks/useSetting';
import { createThemedStyles } from '../../hooks/useTheme';
import { CallHeadline } from './CallHeadline';

function CallBanner({ alert: { id, routerId, number, caller } }: { alert: CallAlert }) {
  const { t } = useTranslation();
  const app = useApp();
  const styles = useStyles();
  const [isVoiceOn, setIsVoiceOn] = useSetting('voiceAnnounce');
  const routerName = useStore(app.routers, routers =>
    routers.length > 1 ? routers.find(router => router.id === routerId)?.name : undefined,
  );
  const caption = routerName
    ? joinDetails(t('callMonitor.kinds.ringing'), routerName)
    : t('callMonitor.banner.ringing');
  const party = caller.name ?? formatCallerNumber(app, routerId, number);
  const dismissAlert = () => dismissCallAlert(app, id);

  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${caption}: ${party}`),
    [caption, party],
  );

  return (
    <SwipeToDismiss onDismiss={dismissAlert} style={styles.banner}>
      <Touchable
        style={styles.body}
        onPress={() => {
          dismissAlert();
          openAppLink(app, { routerId, target: 'live-calls' });
        }}
      >
        <CallHeadline
          icon="ring-volume"
          caption={caption}
          party={party}
          city={caller.name ? undefined : caller.city}
        />
      </Touchable>
      <IconButton
        icon={isVoiceOn ? 'volume-up' : 'volume-off'}
        label={t(isVoiceOn ? 'callMonitor.banner.mute' : 'settings.switches.voiceAnnounce.title')}
        color="onHero"
        onPress={() => setIsVoiceOn(!isVoiceOn)}
      />
      <IconButton
        icon="close"
        label={t('callMonitor.banner.dismiss')}
        color="onHero"
        onPress={dismissAlert}
      />
    </SwipeToDismiss>
  );
}

/** A banner over every screen for each ringing call, also of a router that is not the active one. */
export function CallBanners() {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const alerts = useStore(getCallAlertStore(useApp()));
  return (
    <View style={[styles.stack, { top, left, right }]}>
      {alerts.map(alert => (
        <CallBanner key={alert.id} alert={alert} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  stack: { position: 'absolute', pointerEvents: 'box-none' },
  banner: {
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.gap,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.lg,
    backgroundColor: theme.hero,
    boxShadow: theme.floatingShadow,
  },
  body: {
    flex: 1,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
}));
