import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isConnectionError } from '../../domain/errors';
import { ErrorView } from './ErrorView';
import { ErrorNotice } from './NoticeCard';
import { SkeletonList } from './SkeletonList';

interface QueryStatus {
  error: Error | null;
  isFetching?: boolean;
  refetch: () => Promise<unknown>;
}

/** What a query without data shows: its error with a retry, or else a skeleton. */
export function QueryPlaceholder({ query, rowCount }: { query: QueryStatus; rowCount?: number }) {
  return query.error ? (
    <ErrorView
      error={query.error}
      isRetrying={query.isFetching}
      onRetry={() => void query.refetch()}
    />
  ) : (
    <SkeletonList rowCount={rowCount} />
  );
}

/** Says that cached data could not be refreshed, unless the connection banner already does. */
export function RefreshErrorNotice({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  if (isConnectionError(query.error)) {
    return null;
  }
  return (
    <ErrorNotice
      error={query.error}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}

interface QueryContentProps<T> {
  query: QueryStatus & { data: T | undefined };
  rowCount?: number;
  children: (data: T) => ReactNode;
}

/** Renders a query's data, with every other state of the query around it. */
export function QueryContent<T>({ query, rowCount, children }: QueryContentProps<T>) {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} rowCount={rowCount} />;
  }
  return (
    <>
      <RefreshErrorNotice query={query} />
      {children(query.data)}
    </>
  );
}
