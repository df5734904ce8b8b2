import { useState } from 'react';
import { ConfirmSheet } from './ConfirmSheet';
import { RowGroup } from './RowGroup';
import { SettingsRow } from './SettingsRow';

interface DestructiveRowProps {
  label: string;
  /** The title of the confirmation. */
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** The last row of an edit form, with its confirmation. */
export function DestructiveRow({ label, ...sheetProps }: DestructiveRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="delete"
          title={label}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet {...sheetProps} icon="delete" onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
