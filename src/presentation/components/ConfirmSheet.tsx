import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends BottomSheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone = 'error',
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <BottomSheet {...sheetProps} tone={tone}>
      <ActionButton
        label={confirmLabel}
        tone={tone === 'error' ? 'error' : 'primary'}
        onPress={handleConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant="tinted"
        onPress={sheetProps.onClose}
      />
    </BottomSheet>
  );
}
