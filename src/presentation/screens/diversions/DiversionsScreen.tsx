import { useTranslation } from 'react-i18next';
import { isCallBlock, type Diversion } from '../../../domain/diversions/diversion';
import { diversionsQuery } from '../../../infrastructure/queries/diversions.query';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { StackScreen } from '../../components/StackScreen';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { useRouterQuery } from '../../hooks/useRouterQuery';
import { DiversionRow } from './DiversionRow';

function RuleSection({ title, rules }: { title?: string; rules: Diversion[] }) {
  if (rules.length === 0) {
    return null;
  }
  return (
    <>
      {title ? <SectionTitle title={title} /> : null}
      <RowGroup>
        {rules.map(rule => (
          <DiversionRow key={`${rule.id} ${rule.signature}`} diversion={rule} />
        ))}
      </RowGroup>
    </>
  );
}

/** A router holds a few dozen rules at most, so the list is not virtualised. */
export function DiversionsScreen() {
  const { t } = useTranslation();
  const routerPageAction = useRouterPageAction();
  const query = useRouterQuery(diversionsQuery);

  return (
    <StackScreen title={t('diversions.title')}>
      <ScrollContent onRefresh={query.refetch}>
        <QueryContent query={query} rowCount={3}>
          {rules =>
            rules.length === 0 ? (
              <EmptyView
                icon="phone-forwarded"
                title={t('diversions.empty.title')}
                message={t('diversions.empty.message')}
                action={routerPageAction}
              />
            ) : (
              <>
                <RuleSection rules={rules.filter(rule => !isCallBlock(rule))} />
                <RuleSection title={t('diversions.blocks')} rules={rules.filter(isCallBlock)} />
                <AppText variant="detail" color="secondaryText">
                  {t('diversions.editHint')}
                </AppText>
                <ActionButton {...routerPageAction} variant="text" icon="open-in-new" />
              </>
            )
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
