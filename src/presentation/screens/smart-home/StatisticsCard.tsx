import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isConnectionError } from '../../../domain/errors';
import { STAT_PERIODS, type StatPeriod } from '../../../domain/smart-home/stat-series';
import { AppText } from '../../components/AppText';
import { CardTitle } from '../../components/CardTitle';
import { FilterTabs } from '../../components/FilterTabs';
import { ProgressLabel } from '../../components/ProgressLabel';
import { RefreshErrorNotice } from '../../components/QueryContent';
import { SurfaceCard } from '../../components/SurfaceCard';
import { SPACING } from '../../constants/theme';

interface StatisticsCardProps {
  title: string;
  period: StatPeriod;
  /** The source of the chart. While there are no children, the card shows why. */
  query: UseQueryResult;
  hint?: string;
  onSelectPeriod: (period: StatPeriod) => void;
}

export function StatisticsCard({
  title,
  period,
  query,
  hint,
  onSelectPeriod,
  children,
}: PropsWithChildren<StatisticsCardProps>) {
  const { t } = useTranslation();

  function renderPlaceholder() {
    if (query.isPending) {
      return <ProgressLabel label={t('common.loading')} />;
    }
    if (query.error && !isConnectionError(query.error)) {
      return null;
    }
    return (
      <AppText color="secondaryText" isCentered style={styles.placeholder}>
        {t(query.error ? 'common.needsConnection' : 'smartHome.statistics.noValues')}
      </AppText>
    );
  }

  return (
    <SurfaceCard role="group" aria-label={title} style={styles.card}>
      <CardTitle title={title}>
        <FilterTabs
          values={STAT_PERIODS}
          selectedValue={period}
          getLabel={value => t(`smartHome.statistics.periods.${value}`)}
          onSelect={onSelectPeriod}
        />
      </CardTitle>
      <RefreshErrorNotice query={query} />
      {children || renderPlaceholder()}
      {hint ? (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm },
  placeholder: { paddingVertical: SPACING.gap },
});
