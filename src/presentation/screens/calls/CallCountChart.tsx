import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../components/ColumnChart';

interface CallCountChartProps {
  columns: { label: string; count: number }[];
  axisLabels: string[];
  height?: number;
}

export function CallCountChart({ columns, ...chartProps }: CallCountChartProps) {
  const { t } = useTranslation();
  return (
    <ColumnChart
      {...chartProps}
      columns={columns.map(({ label, count }) => ({
        value: count,
        description: `${label}: ${t('calls.statistics.callCount', { count })}`,
      }))}
      formatMaximum={String}
    />
  );
}
