import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getProfileState, type FamilyDevice } from '../../../domain/parental-control/family-device';
import type { ProfileSummary } from '../../../domain/parental-control/profile';
import {
  pauseDevices,
  resumeDevices,
} from '../../../infrastructure/services/parental-control/device-access.service';
import { ActionButton, type LabeledAction } from '../../components/ActionButton';
import type { IconName } from '../../components/Icon';
import { InitialsAvatar } from '../../components/InitialsAvatar';
import { ListRow } from '../../components/ListRow';
import { SurfaceCard } from '../../components/SurfaceCard';
import { SPACING } from '../../constants/theme';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useAppNavigation } from '../../navigation/routes';
import { AccessBadge } from './AccessBadge';
import { TimeUsageBar } from './TimeUsageBar';
import { useExtraTime } from './useExtraTime';
import { useDeviceAccess } from './useFamily';
import { joinNames } from './useFamilyFormat';
import { useOwnPhoneGuard } from './useOwnPhoneGuard';
import { useResultsToast } from './useResultsToast';

function CardButton({
  profileName,
  ...action
}: LabeledAction & { icon: IconName; profileName: string }) {
  return (
    <ActionButton
      {...action}
      variant="tinted"
      accessibilityLabel={`${action.label}: ${profileName}`}
      isDisabled={useIsOffline() || action.isDisabled}
      style={styles.button}
    />
  );
}

export function ProfileCard({
  profile,
  devices,
}: {
  profile: ProfileSummary;
  devices: FamilyDevice[];
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { usages, isUsageLoading, hasTimeLimit, getState } = useDeviceAccess(profile, devices);
  const pause = useRouterMutation(pauseDevices, { onSuccess: useResultsToast('pause') });
  const resume = useRouterMutation(resumeDevices, { onSuccess: useResultsToast('resume') });
  const ownPhoneGuard = useOwnPhoneGuard(() => pause.mutate(devices));
  const extraTime = useExtraTime();

  const { id: profileId, name } = profile;
  // A write reaches one device after the other. The card keeps its state until all are done.
  const pendingDevices = [pause, resume, extraTime.grant].find(write => write.isPending)?.variables;
  const state = getProfileState((pendingDevices ?? devices).map(getState));
  // Where each device has its own budget, the card shows the one that has used the most.
  const [usage] = [...usages].sort((first, second) => second.usedSec - first.usedSec);
  const usageDevice =
    usages.length > 1 && !usage?.isShared
      ? devices.find(({ mac }) => mac === usage?.mac)
      : undefined;

  return (
    <SurfaceCard style={styles.card}>
      <ListRow
        leading={<InitialsAvatar name={name} />}
        title={name}
        subtitle={joinNames(devices) || t('family.noDevices')}
        maxLineCount={2}
        trailing={state && <AccessBadge state={state} />}
        hasChevron
        onPress={() => navigation.navigate('Profile', { profileId })}
      />
      <View style={styles.body}>
        {(usage || isUsageLoading) && <TimeUsageBar usage={usage} deviceName={usageDevice?.name} />}
        <View style={styles.buttons}>
          {!state && (
            <CardButton
              profileName={name}
              icon="add"
              label={t('family.assignment.title')}
              onPress={() => navigation.navigate('ProfileAssignment', { profileId })}
            />
          )}
          {state && state !== 'paused' && (
            <CardButton
              profileName={name}
              icon="pause"
              label={t('family.pause.action')}
              isDisabled={state === 'blocked'}
              isLoading={pause.isPending}
              onPress={() => ownPhoneGuard.requestBlock(devices)}
            />
          )}
          {(state === 'paused' || state === 'partlyPaused') && (
            <CardButton
              profileName={name}
              icon="play-arrow"
              label={t('family.resume.action')}
              isLoading={resume.isPending}
              onPress={() => resume.mutate(devices)}
            />
          )}
          {state && hasTimeLimit && (
            <CardButton
              profileName={name}
              icon="more-time"
              label={extraTime.label}
              isLoading={extraTime.isPending}
              onPress={() => extraTime.grant.mutate(devices)}
            />
          )}
        </View>
      </View>
      {ownPhoneGuard.sheet}
      {extraTime.sheets}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: 6, gap: 2, overflow: 'hidden' },
  body: { padding: SPACING.md, paddingTop: 0, gap: SPACING.gap },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '47%', paddingHorizontal: SPACING.sm },
});
