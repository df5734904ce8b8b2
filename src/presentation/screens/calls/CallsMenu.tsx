import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { listOwnNumbers } from '../../../domain/calls/call-filter';
import { clearCalls } from '../../../infrastructure/queries/calls.query';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { MenuButton } from '../../components/MenuButton';
import { OptionSheet } from '../../components/OptionSheet';
import { useRouterMutation } from '../../hooks/useAppMutation';
import { useIsOffline } from '../../hooks/useConnectionState';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';

interface CallsMenuProps {
  calls: CallEntry[];
  ownNumber: string | undefined;
  onSelectOwnNumber: (ownNumber: string | undefined) => void;
  onRefresh: () => void;
}

export function CallsMenu({ calls, ownNumber, onSelectOwnNumber, onRefresh }: CallsMenuProps) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'ownNumber' | 'clear'>();
  const closeSheet = () => setOpenSheet(undefined);
  const clearing = useRouterMutation(clearCalls, { successMessage: t('calls.clear.done') });

  return (
    <>
      <MenuButton
        title={t('calls.title')}
        items={[
          { icon: 'refresh', label: t('common.refresh'), onPress: onRefresh },
          {
            icon: 'bar-chart',
            label: t('calls.statistics.title'),
            onPress: () => navigation.navigate('CallStatistics'),
          },
          {
            icon: 'filter-list',
            label: t('calls.ownNumber.action'),
            onPress: () => setOpenSheet('ownNumber'),
          },
          {
            icon: 'delete-sweep',
            label: t('calls.clear.action'),
            isDestructive: true,
            disabledReason: isOffline ? t('common.needsConnection') : undefined,
            onPress: () => setOpenSheet('clear'),
          },
        ]}
      />
      {openSheet === 'ownNumber' && (
        <OptionSheet
          title={t('calls.ownNumber.action')}
          options={[
            { value: undefined, label: t('calls.ownNumber.all') },
            ...listOwnNumbers(calls).map(value => ({ value, label: formatPhoneNumber(value) })),
          ]}
          selectedValue={ownNumber}
          onSelect={onSelectOwnNumber}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'clear' && (
        <ConfirmSheet
          icon="delete-sweep"
          title={t('calls.clear.title')}
          message={t('calls.clear.message')}
          confirmLabel={t('calls.clear.action')}
          onConfirm={clearing.mutate}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
