import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockRule } from '../../../domain/phonebook/block-rule';
import { isPrefixPattern } from '../../../domain/phonebook/number-index';
import { blockListQuery } from '../../../infrastructure/queries/block-list.query';
import { AppText } from '../../components/AppText';
import { EmptyView } from '../../components/EmptyView';
import { GroupedList } from '../../components/GroupedList';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder, RefreshErrorNotice } from '../../components/QueryContent';
import { StackScreen } from '../../components/StackScreen';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useFreshRouterQuery } from '../../hooks/useRouterQuery';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useUnblocking } from './useUnblocking';

const getRuleId = (rule: BlockRule) => rule.id;

interface BlockRuleRowProps {
  rule: BlockRule;
  isReadOnly: boolean;
  onUnblock: (rule: BlockRule) => void;
}

function BlockRuleRow({ rule, isReadOnly, onUnblock }: BlockRuleRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const number = useFormat().formatPhoneNumber(rule.number);
  const isPrefix = isPrefixPattern(rule.number);
  return (
    <ListRow
      leading={<IconBadge name="block" tone="error" />}
      title={isPrefix ? t('blockList.prefix', { prefix: rule.number.slice(0, -1) }) : number}
      subtitle={rule.reason}
      maxLineCount={2}
      control={
        <IconButton
          icon="delete-outline"
          color="secondaryText"
          label={t('blockList.unblock.label', { number })}
          isDisabled={isReadOnly}
          onPress={() => onUnblock(rule)}
        />
      }
      onPress={isPrefix ? undefined : () => navigation.navigate('Caller', { number: rule.number })}
    />
  );
}

export function BlockListScreen({ navigation }: ScreenProps<'BlockList'>) {
  const { t } = useTranslation();
  const query = useFreshRouterQuery(blockListQuery);
  const isOffline = useIsOffline();
  const { isDisabled, requestUnblock, confirmationSheet } = useUnblocking();
  const newestFirst = useMemo(
    () =>
      [...(query.data ?? [])].sort(
        (first, second) => Number(second.uniqueId) - Number(first.uniqueId),
      ),
    [query.data],
  );
  const renderRow = useCallback(
    (rule: BlockRule) => (
      <BlockRuleRow rule={rule} isReadOnly={isDisabled} onUnblock={requestUnblock} />
    ),
    [isDisabled, requestUnblock],
  );
  const addAction = {
    label: t('blockList.add'),
    isDisabled: isOffline || !query.data,
    onPress: () => navigation.navigate('BlockNumber', {}),
  };

  return (
    <StackScreen title={t('blockList.title')} action={<IconButton icon="add" {...addAction} />}>
      <GroupedList
        items={newestFirst}
        getKey={getRuleId}
        renderRow={renderRow}
        onRefresh={query.refetch}
        header={
          <>
            {query.data && <RefreshErrorNotice query={query} />}
            {newestFirst.length > 0 && (
              <AppText variant="detail" color="secondaryText">
                {t('blockList.explanation')}
              </AppText>
            )}
          </>
        }
        placeholder={
          query.data ? (
            <EmptyView
              icon="block"
              title={t('blockList.empty.title')}
              message={t('blockList.empty.message')}
              action={addAction}
            />
          ) : (
            <QueryPlaceholder query={query} rowCount={3} />
          )
        }
      />
      {confirmationSheet}
    </StackScreen>
  );
}
