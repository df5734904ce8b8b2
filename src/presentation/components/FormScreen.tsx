import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks/useConnectionState';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { FormExitGuard, type FormExitGuardProps } from './FormExitGuard';
import { ErrorNotice } from './NoticeCard';
import { ProgressLabel } from './ProgressLabel';
import { ScrollContent } from './ScrollContent';
import { StackScreen } from './StackScreen';

interface SubmitButton extends Partial<ActionButtonProps> {
  /** Can be the result of `form.handleSubmit`. */
  onPress: () => unknown;
}

interface FormScreenProps extends FormExitGuardProps {
  title: string;
  action?: ReactNode;
  /** For a form that is saved on the phone. Any other cannot be submitted while offline. */
  worksOffline?: boolean;
  /** Its default label is "Save". */
  submitButton: SubmitButton;
  /** For a form that is not loaded yet, or is read-only. */
  hidesFooter?: boolean;
  /** Stands above the button like `progressLabel`, so it is in view however long the form is. */
  error?: unknown;
  progressLabel?: string;
  onRefresh?: () => Promise<unknown>;
}

/** Scrolling fields above a submit button. It asks before unsaved input is discarded. */
export function FormScreen({
  title,
  action,
  worksOffline,
  submitButton,
  hidesFooter,
  error,
  progressLabel,
  onRefresh,
  children,
  ...guardProps
}: PropsWithChildren<FormScreenProps>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const footer = (
    <>
      <ErrorNotice error={error} />
      {progressLabel ? <ProgressLabel label={progressLabel} /> : null}
      <ActionButton
        label={t('common.save')}
        {...submitButton}
        // The screen stays visible while it closes, and must not be submitted again.
        isLoading={submitButton.isLoading || guardProps.isComplete}
        isDisabled={submitButton.isDisabled || (isOffline && !worksOffline)}
      />
    </>
  );

  return (
    <StackScreen
      title={title}
      action={action}
      hidesConnectionBanner={worksOffline}
      footer={!hidesFooter && footer}
    >
      <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent>
      <FormExitGuard {...guardProps} />
    </StackScreen>
  );
}
