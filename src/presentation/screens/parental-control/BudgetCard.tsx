import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { decreaseBudget, hasBudget, increaseBudget } from '../../../domain/parental-control/budget';
import {
  DEFAULT_BUDGET_MINUTES,
  UNLIMITED_MINUTES,
} from '../../../domain/parental-control/profile';
import {
  isSameEveryDay,
  repeatForWeek,
  replaceDay,
} from '../../../domain/parental-control/time-plan';
import { AppText } from '../../components/AppText';
import { CardTitle } from '../../components/CardTitle';
import { FilterTabs } from '../../components/FilterTabs';
import { SurfaceCard } from '../../components/SurfaceCard';
import { StepperRow } from './StepperRow';
import { useFamilyFormat } from './useFamilyFormat';

const MODES = ['daily', 'weekday', 'unlimited'] as const;

type Mode = (typeof MODES)[number];

interface BudgetCardProps {
  budgetMinutes: number[];
  isReadOnly: boolean;
  onChange: (budgetMinutes: number[]) => void;
}

export function BudgetCard({ budgetMinutes, isReadOnly, onChange }: BudgetCardProps) {
  const { t } = useTranslation();
  const { formatBudget, formatWeekday } = useFamilyFormat();
  const [showsWeekdays, setShowsWeekdays] = useState(!isSameEveryDay(budgetMinutes));
  const uniformMode = hasBudget(budgetMinutes) ? 'daily' : 'unlimited';
  const mode = showsWeekdays || !isSameEveryDay(budgetMinutes) ? 'weekday' : uniformMode;
  const dailyMinutes =
    budgetMinutes.find(minutes => minutes < UNLIMITED_MINUTES) ?? DEFAULT_BUDGET_MINUTES;

  function selectMode(nextMode: Mode) {
    setShowsWeekdays(nextMode === 'weekday');
    if (nextMode !== 'weekday' || mode === 'unlimited') {
      onChange(repeatForWeek(nextMode === 'unlimited' ? UNLIMITED_MINUTES : dailyMinutes));
    }
  }

  const getStepperProps = (minutes: number) => ({
    value: minutes,
    valueText: formatBudget(minutes),
    lowerValue: decreaseBudget(minutes),
    higherValue: increaseBudget(minutes),
    isDisabled: isReadOnly,
  });

  return (
    <SurfaceCard>
      <CardTitle title={t('family.budget.title')} />
      {!isReadOnly && (
        <FilterTabs
          values={MODES}
          selectedValue={mode}
          getLabel={value => t(`family.modes.${value}`)}
          onSelect={selectMode}
        />
      )}
      {mode === 'unlimited' && (
        <AppText variant="detail" color="secondaryText">
          {t('family.budget.unlimited')}
        </AppText>
      )}
      {mode === 'daily' && (
        <StepperRow
          {...getStepperProps(dailyMinutes)}
          isLarge
          label={t('family.budget.title')}
          onChange={minutes => onChange(repeatForWeek(minutes))}
        />
      )}
      {mode === 'weekday' &&
        budgetMinutes.map((minutes, dayIndex) => (
          <StepperRow
            key={dayIndex}
            {...getStepperProps(minutes)}
            label={formatWeekday(dayIndex)}
            onChange={nextMinutes => onChange(replaceDay(budgetMinutes, dayIndex, nextMinutes))}
          />
        ))}
    </SurfaceCard>
  );
}
