import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';

interface DestructiveRowProps {
  label: string;
  /** The title of the confirmation. */
  title: string;
  message: string;
  /** The default is "Delete". */
  confirmLabel?: string;
  /** Disables the row, and is shown under its label. */
  disabledReason?: string;
  isPending?: boolean;
  onConfirm: () => void;
}

/** The last row of a screen, with its confirmation. */
export function DestructiveRow({
  label,
  disabledReason,
  isPending,
  ...sheetProps
}: DestructiveRowProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="delete"
          title={label}
          subtitle={disabledReason}
          isDestructive
          isDisabled={isPending || disabledReason !== undefined}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          icon="delete"
          confirmLabel={t('common.delete')}
          {...sheetProps}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
