import { useTranslation } from 'react-i18next';
import { NoticeCard } from '../../components/NoticeCard';
import { usePermission } from '../../hooks/usePermission';

/** Renders nothing while the system allows notifications. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { status = 'granted', requestPermission } = usePermission('notifications');
  return status === 'granted' ? null : (
    <NoticeCard
      icon="notifications-off"
      tone="warning"
      message={t('settings.notificationsOff')}
      action={{
        label: t(status === 'blocked' ? 'permissions.openSettings' : 'permissions.allow'),
        onPress: requestPermission,
      }}
    />
  );
}
