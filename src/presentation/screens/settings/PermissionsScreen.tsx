import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PermissionCard } from '../../components/PermissionCard';
import { PermissionCards } from '../../components/PermissionCards';
import { ScrollContent } from '../../components/ScrollContent';
import { StackScreen } from '../../components/StackScreen';
import { useBackgroundRestriction } from '../../hooks/useBackgroundRestriction';

export function PermissionsScreen() {
  const { t } = useTranslation();
  const { isRestricted, ...remedy } = useBackgroundRestriction();
  return (
    <StackScreen title={t('settings.permissions.title')} hidesConnectionBanner>
      <ScrollContent>
        <PermissionCards isDetailed />
        <PermissionCard
          icon="battery-charging-full"
          title={t('settings.backgroundActivity.title')}
          reason={t('settings.backgroundActivity.reason')}
          isGranted={!isRestricted}
          {...remedy}
        />
        <AppText variant="detail" color="secondaryText">
          {t('settings.permissions.homeWifi')}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}
