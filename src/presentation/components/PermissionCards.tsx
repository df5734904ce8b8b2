import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PermissionName } from '../../domain/platform/device';
import { SPACING } from '../constants/theme';
import { usePermission } from '../hooks/usePermission';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { StatusBadge } from './StatusBadge';
import { SurfaceCard } from './SurfaceCard';

const ICON_BY_PERMISSION = {
  notifications: 'notifications',
  location: 'location-on',
  backgroundLocation: 'share-location',
} as const;

function PermissionCard({ name }: { name: PermissionName }) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
  const title = t(`permissions.${name}.title`);
  const isGranted = status === 'granted';

  return (
    <SurfaceCard>
      <View style={styles.heading}>
        <IconBadge
          name={ICON_BY_PERMISSION[name]}
          tone={isGranted ? 'success' : 'primary'}
          size={36}
          isSquare
        />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {isGranted && <StatusBadge label={t('permissions.granted')} tone="success" />}
      </View>
      <AppText variant="detail" color="secondaryText">
        {t(`permissions.${name}.reason`)}
      </AppText>
      {!isGranted && (
        <ActionButton
          variant="tinted"
          label={t(status === 'blocked' ? 'permissions.openSettings' : 'permissions.allow')}
          accessibilityLabel={t('permissions.allowNamed', { permission: title })}
          onPress={requestPermission}
        />
      )}
    </SurfaceCard>
  );
}

/** Each permission with its reason. Both systems grant background location only as a second step. */
export function PermissionCards() {
  const hasLocation = usePermission('location').status === 'granted';
  return (
    <>
      <PermissionCard name="notifications" />
      <PermissionCard name="location" />
      {hasLocation && <PermissionCard name="backgroundLocation" />}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
