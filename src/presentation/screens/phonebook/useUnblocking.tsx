import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BlockRule } from '../../../domain/phonebook/block-rule';
import { isPrefixPattern } from '../../../domain/phonebook/number-index';
import { unblockNumber } from '../../../infrastructure/queries/block-list.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';

/** Removes a block rule after a confirmation. The caller renders `confirmationSheet`. */
export function useUnblocking() {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const isOffline = useIsOffline();
  const [rule, setRule] = useState<BlockRule>();
  const removal = useRouterMutation(unblockNumber, { successMessage: t('blockList.unblock.done') });

  return {
    isDisabled: isOffline || removal.isPending,
    requestUnblock: setRule,
    confirmationSheet: rule && (
      <ConfirmSheet
        icon="lock-open"
        tone="primary"
        title={t('blockList.unblock.title', { number: formatPhoneNumber(rule.number) })}
        message={t(
          isPrefixPattern(rule.number)
            ? 'blockList.unblock.prefixMessage'
            : 'blockList.unblock.message',
        )}
        confirmLabel={t('blockList.unblock.action')}
        onConfirm={() => removal.mutate(rule.number)}
        onClose={() => setRule(undefined)}
      />
    ),
  };
}
