import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/ActionTile';
import { useAppNavigation } from '../../navigation/routes';

export function DiversionsTile() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      icon="phone-forwarded"
      tone="warning"
      label={t('diversions.title')}
      onPress={() => navigation.navigate('Diversions')}
    />
  );
}
