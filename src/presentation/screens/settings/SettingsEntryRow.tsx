import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../navigation/routes';

export function SettingsEntryRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="settings"
      tone="neutral"
      title={t('settings.title')}
      subtitle={t('settings.summary')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
