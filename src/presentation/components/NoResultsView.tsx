import { useTranslation } from 'react-i18next';
import type { LabeledAction } from './ActionButton';
import { EmptyView } from './EmptyView';

/** Stands in for a list that a search or a filter has emptied. */
export function NoResultsView({ message, action }: { message: string; action?: LabeledAction }) {
  const { t } = useTranslation();
  return (
    <EmptyView icon="search-off" title={t('common.noResults')} message={message} action={action} />
  );
}
