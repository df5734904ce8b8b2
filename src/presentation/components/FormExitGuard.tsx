import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export interface FormExitGuardProps {
  isDirty: boolean;
  /** True once the input is saved, or its subject is deleted. */
  isComplete?: boolean;
  /** Navigates away from the complete form. By default, it goes back. */
  onComplete?: () => void;
}

/** Asks before a screen with unsaved input is left, and leaves it once the form is complete. */
export function FormExitGuard({ isDirty, isComplete, onComplete }: FormExitGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty && !isComplete, ({ data }) => setBlockedAction(data.action));

  // In an effect, because the guard would block a navigation that precedes the next render.
  const leaveScreen = useEffectEvent(() => (onComplete ? onComplete() : navigation.goBack()));
  useEffect(() => {
    if (isComplete) {
      leaveScreen();
    }
  }, [isComplete]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="edit-off"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
