import { useTranslation } from 'react-i18next';
import type { CallEntry } from '../../../domain/calls/call';
import { setCallHidden } from '../../../infrastructure/queries/calls.query';
import { useAppMutation } from '../../hooks/useAppMutation';
import { useToast } from '../../providers/ToastProvider';

/** Returns the function that hides a call and offers to undo that. */
export function useCallDeletion(): (call: CallEntry) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const restoration = useAppMutation((app, call: CallEntry) => setCallHidden(app, call, false));
  const { mutate } = useAppMutation((app, call: CallEntry) => setCallHidden(app, call, true), {
    onSuccess: (_result, call) =>
      showToast({
        message: t('calls.hidden'),
        action: { label: t('common.undo'), onPress: () => restoration.mutate(call) },
      }),
  });
  return mutate;
}
