import { useTranslation } from 'react-i18next';
import { blockListQuery } from '../../../infrastructure/queries/block-list.query';
import { SettingsRow } from '../../components/SettingsRow';
import { useCachedRouterData } from '../../hooks/useRouterQuery';
import { useAppNavigation } from '../../navigation/routes';

export function BlockListRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useCachedRouterData(blockListQuery)?.length;
  return (
    <SettingsRow
      icon="block"
      tone="error"
      title={t('blockList.title')}
      subtitle={count ? t('blockList.ruleCount', { count }) : t('blockList.summary')}
      onPress={() => navigation.navigate('BlockList')}
    />
  );
}
