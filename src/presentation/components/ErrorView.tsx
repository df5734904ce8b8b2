import { useTranslation } from 'react-i18next';
import { hasErrorCode, isConnectionError } from '../../domain/errors';
import { describeError } from '../../i18n/describe-error';
import { EmptyView } from './EmptyView';

const ICON_BY_CATEGORY = {
  offline: 'cloud-off',
  missingRight: 'lock',
  unavailable: 'info',
  failed: 'error-outline',
} as const;

function categorizeError(error: unknown): keyof typeof ICON_BY_CATEGORY {
  if (isConnectionError(error)) {
    return 'offline';
  }
  if (hasErrorCode(error, 'permissionDenied')) {
    return 'missingRight';
  }
  return hasErrorCode(error, 'featureUnavailable', 'appAccessDisabled', 'callListDisabled')
    ? 'unavailable'
    : 'failed';
}

interface ErrorViewProps {
  error: unknown;
  isRetrying?: boolean;
  onRetry: () => void;
}

/** Says why there is nothing to show: offline, a missing right, a missing feature or a failure. */
export function ErrorView({ error, isRetrying, onRetry }: ErrorViewProps) {
  const { t } = useTranslation();
  const category = categorizeError(error);
  return (
    <EmptyView
      icon={ICON_BY_CATEGORY[category]}
      tone={category === 'failed' ? 'error' : 'neutral'}
      title={t(`common.errorTitles.${category}`)}
      message={describeError(t, error)}
      action={{ label: t('common.retry'), isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
