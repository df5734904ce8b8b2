import { useTranslation } from 'react-i18next';
import { TICKET_MINUTES } from '../../../domain/parental-control/ticket';
import { describeError } from '../../../i18n/describe-error';
import type { DeviceResults } from '../../../infrastructure/services/parental-control/device-access.service';
import { useToast } from '../../providers/ToastProvider';
import { joinNames } from './useFamilyFormat';

/** Returns the function that reports a write to several devices, and names those that failed. */
export function useResultsToast(action: 'pause' | 'resume' | 'extraTime') {
  const { t } = useTranslation();
  const showToast = useToast();

  return ({ succeeded, failed, error }: DeviceResults) => {
    if (failed.length > 0) {
      showToast({
        isError: true,
        message: t(`family.${action}.failed`, {
          names: joinNames(failed),
          reason: describeError(t, error),
        }),
      });
    } else if (succeeded.length > 0) {
      showToast({
        message: t(`family.${action}.done`, {
          names: joinNames(succeeded),
          minutes: TICKET_MINUTES,
        }),
      });
    }
  };
}
