import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../domain/errors';
import type { Fax } from '../../../domain/fax/fax';
import { describeError } from '../../../i18n/describe-error';
import { useCallerName } from '../../hooks/useCallerName';
import { joinDetails, useFormat } from '../../hooks/useFormat';

function describeProgress(t: TFunction, percent: number | undefined): string {
  if (percent === undefined) {
    return t('fax.progress.dialing');
  }
  // Current firmware reports 100 as soon as it is connected.
  return percent < 100 ? t('fax.progress.percent', { percent }) : t('fax.progress.confirming');
}

function explainStatus(t: TFunction, { status, progress, failure }: Fax): string | undefined {
  switch (status) {
    case 'queued':
      return t('fax.progress.queued');
    case 'sending':
      return describeProgress(t, progress);
    case 'failed':
      return describeError(t, failure && new AppError(failure.code, 'Fax failed', failure.details));
    case 'unknown':
      return t('fax.unknownOutcome');
    default:
      return undefined;
  }
}

export function useFaxTexts(fax: Fax) {
  const { t } = useTranslation();
  const { formatPhoneNumber } = useFormat();
  const findName = useCallerName();
  return {
    party: findName(fax.number) ?? fax.name ?? formatPhoneNumber(fax.number),
    summary: joinDetails(
      t(`fax.statuses.${fax.status}`),
      fax.pages !== undefined && t('fax.pageCount', { count: fax.pages }),
    ),
    /** Absent for a fax that was received or sent. */
    explanation: explainStatus(t, fax),
  };
}
