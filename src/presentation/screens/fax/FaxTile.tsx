import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { useAppNavigation } from '../../navigation/routes';
import { useFaxes } from './useFaxes';

export function FaxTile() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useFaxes().filter(fax => !fax.isRead).length;
  return (
    <ActionTile
      icon="fax"
      tone="neutral"
      label={t('fax.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Faxes')}
    />
  );
}
