import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasBudget } from '../../../domain/parental-control/budget';
import { FILTER_MODES, type ProfileChanges } from '../../../domain/parental-control/profile';
import { OptionSheet } from '../../components/OptionSheet';
import { RowGroup } from '../../components/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { SettingsRow } from '../../components/SettingsRow';
import { SwitchRow } from '../../components/SwitchRow';
import { AllowedHoursSheet } from './AllowedHoursSheet';
import { BudgetCard } from './BudgetCard';
import { useFamilyFormat } from './useFamilyFormat';

const ICON_BY_FILTER_MODE = {
  none: 'public',
  blacklist: 'block',
  whitelist: 'verified-user',
} as const;

interface ProfileRulesProps {
  /** Only the fields that are present are shown. */
  settings: ProfileChanges;
  isReadOnly: boolean;
  onChange: (changes: ProfileChanges) => void;
}

export function ProfileRules({ settings, isReadOnly, onChange }: ProfileRulesProps) {
  const { budgetMinutes, isBudgetShared, timePlan, filterMode } = settings;
  const { t } = useTranslation();
  const { formatTimePlan } = useFamilyFormat();
  const [openSheet, setOpenSheet] = useState<'hours' | 'filter'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      {budgetMinutes && (
        <BudgetCard
          budgetMinutes={budgetMinutes}
          isReadOnly={isReadOnly}
          onChange={minutes => onChange({ budgetMinutes: minutes })}
        />
      )}
      <SectionTitle variant="label" title={t('family.profile.rules')} />
      <RowGroup>
        {timePlan && (
          <SettingsRow
            icon="bedtime"
            title={t('family.hours.title')}
            subtitle={formatTimePlan(timePlan)}
            onPress={() => setOpenSheet('hours')}
          />
        )}
        {isBudgetShared !== undefined && hasBudget(budgetMinutes) && (
          <SwitchRow
            icon="devices"
            title={t('family.budget.shared')}
            isOn={isBudgetShared}
            isDisabled={isReadOnly}
            onChange={isOn => onChange({ isBudgetShared: isOn })}
          />
        )}
        {filterMode && (
          <SettingsRow
            icon="filter-alt"
            tone="error"
            title={t('family.filterMode.title')}
            subtitle={t(`family.filterMode.${filterMode}.label`)}
            onPress={isReadOnly ? undefined : () => setOpenSheet('filter')}
          />
        )}
      </RowGroup>
      {openSheet === 'hours' && timePlan && (
        <AllowedHoursSheet
          plan={timePlan}
          isReadOnly={isReadOnly}
          onChange={plan => onChange({ timePlan: plan })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <OptionSheet
          title={t('family.filterMode.title')}
          options={FILTER_MODES.map(value => ({
            value,
            icon: ICON_BY_FILTER_MODE[value],
            label: t(`family.filterMode.${value}.label`),
            description: t(`family.filterMode.${value}.description`),
          }))}
          selectedValue={filterMode}
          onSelect={value => onChange({ filterMode: value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
