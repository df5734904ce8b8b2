import { useTranslation } from 'react-i18next';
import type { PermissionName } from '../../domain/platform/device';
import { usePermission } from '../hooks/usePermission';
import { PermissionCard } from './PermissionCard';

const ICON_BY_PERMISSION = {
  notifications: 'notifications',
  location: 'location-on',
  backgroundLocation: 'share-location',
} as const;

interface SystemPermissionCardProps {
  name: PermissionName;
  isDetailed?: boolean;
  needsLocation?: boolean;
}

function SystemPermissionCard({ name, isDetailed, needsLocation }: SystemPermissionCardProps) {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission(name);
  const title = t(`permissions.${name}.title`);
  const consequence = needsLocation
    ? t('settings.permissions.needsLocation')
    : t(`settings.permissions.consequences.${name}`);

  return (
    <PermissionCard
      icon={ICON_BY_PERMISSION[name]}
      title={title}
      reason={t(`permissions.${name}.reason`)}
      isGranted={status === 'granted'}
      consequence={isDetailed ? consequence : undefined}
      action={{
        label: t(status === 'blocked' ? 'permissions.openSettings' : 'permissions.allow'),
        accessibilityLabel: t('permissions.allowNamed', { permission: title }),
        isDisabled: needsLocation,
        onPress: requestPermission,
      }}
    />
  );
}

/**
 * Each permission with its reason. Both systems grant background location only as a second step.
 * `isDetailed` lists that one from the start, and adds the consequence of each missing permission.
 */
export function PermissionCards({ isDetailed }: { isDetailed?: boolean }) {
  const hasLocation = usePermission('location').status === 'granted';
  return (
    <>
      <SystemPermissionCard name="notifications" isDetailed={isDetailed} />
      <SystemPermissionCard name="location" isDetailed={isDetailed} />
      {(hasLocation || isDetailed) && (
        <SystemPermissionCard
          name="backgroundLocation"
          isDetailed={isDetailed}
          needsLocation={!hasLocation}
        />
      )}
    </>
  );
}
