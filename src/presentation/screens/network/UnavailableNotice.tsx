import { useTranslation } from 'react-i18next';
import { hasErrorCode, isConnectionError } from '../../../domain/errors';
import { describeError } from '../../../i18n/describe-error';
import { NoticeCard } from '../../components/NoticeCard';

interface UnavailableNoticeProps {
  title: string;
  query: { error: Error | null; refetch: () => Promise<unknown> };
}

/** Says why one part of a screen is missing, unless the connection banner already does. */
export function UnavailableNotice({ title, query: { error, refetch } }: UnavailableNoticeProps) {
  const { t } = useTranslation();
  if (!error || isConnectionError(error)) {
    return null;
  }
  const isPermanent = hasErrorCode(error, 'featureUnavailable', 'permissionDenied');
  return (
    <NoticeCard
      title={title}
      message={describeError(t, error)}
      action={isPermanent ? undefined : { label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}
