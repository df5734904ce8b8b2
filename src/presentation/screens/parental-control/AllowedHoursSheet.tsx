import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  isEditablePlan,
  isSameEveryDay,
  repeatForWeek,
  replaceDay,
  type TimePlan,
} from '../../../domain/parental-control/time-plan';
import { ActionButton } from '../../components/ActionButton';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { SPACING } from '../../constants/theme';
import { useRouterPageAction } from '../../hooks/useRouterPageAction';
import { TimeWindowEditor } from './TimeWindowEditor';
import { useFamilyFormat } from './useFamilyFormat';

interface AllowedHoursSheetProps {
  plan: TimePlan;
  isReadOnly: boolean;
  onChange: (plan: TimePlan) => void;
  onClose: () => void;
}

export function AllowedHoursSheet({ plan, isReadOnly, onChange, onClose }: AllowedHoursSheetProps) {
  const { t } = useTranslation();
  const { formatWeekday, formatWindows } = useFamilyFormat();
  const routerPageAction = useRouterPageAction();
  const [isUniform, setIsUniform] = useState(isSameEveryDay(plan));
  const [editedDayIndex, setEditedDayIndex] = useState<number>();
  const closeDay = () => setEditedDayIndex(undefined);
  const isEditable = !isReadOnly && isEditablePlan(plan);

  function handleUniformChange(isOn: boolean) {
    setIsUniform(isOn);
    if (isOn) {
      onChange(repeatForWeek(plan[0] ?? []));
    }
  }

  return (
    <>
      <BottomSheet
        title={t('family.hours.title')}
        message={isEditablePlan(plan) ? undefined : t('family.hours.notEditable')}
        footer={<ActionButton label={t('common.done')} onPress={onClose} />}
        onClose={onClose}
      >
        <View style={styles.rows}>
          {isEditable && (
            <SwitchRow
              title={t('family.hours.sameEveryDay')}
              isOn={isUniform}
              onChange={handleUniformChange}
            />
          )}
          {!(isEditable && isUniform) &&
            plan.map((windows, dayIndex) => (
              <ListRow
                key={dayIndex}
                title={formatWeekday(dayIndex)}
                subtitle={formatWindows(windows)}
                hasChevron={isEditable}
                onPress={isEditable ? () => setEditedDayIndex(dayIndex) : undefined}
              />
            ))}
        </View>
        {isEditable && isUniform && (
          <TimeWindowEditor
            window={plan[0]?.[0]}
            onChange={windows => onChange(repeatForWeek(windows))}
          />
        )}
        {!isEditablePlan(plan) && <ActionButton {...routerPageAction} variant="tinted" />}
      </BottomSheet>
      {editedDayIndex !== undefined && (
        <BottomSheet title={formatWeekday(editedDayIndex)} onClose={closeDay}>
          <TimeWindowEditor
            window={plan[editedDayIndex]?.[0]}
            onChange={windows => onChange(replaceDay(plan, editedDayIndex, windows))}
          />
          <ActionButton label={t('common.done')} onPress={closeDay} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.md } });
