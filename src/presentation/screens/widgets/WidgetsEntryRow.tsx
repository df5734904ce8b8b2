import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useAppNavigation } from '../../navigation/routes';

export function WidgetsEntryRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SettingsRow
      icon="widgets"
      tone="warning"
      title={t('widgets.title')}
      subtitle={t('widgets.summary')}
      onPress={() => navigation.navigate('WidgetsHelp')}
    />
  );
}
