import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  isWholeDay,
  MINUTES_PER_DAY,
  moveWindowEdge,
  WHOLE_DAY,
  WINDOW_STEP_MINUTES,
  type TimeWindow,
} from '../../../domain/parental-control/time-plan';
import { FilterTabs } from '../../components/FilterTabs';
import { ValueSlider } from '../../components/ValueSlider';
import { StepperRow } from './StepperRow';
import { formatTimeOfDay } from './useFamilyFormat';

const MODES = ['window', 'always', 'never'] as const;
const EDGES = ['start', 'end'] as const;

const WINDOWS_BY_MODE = {
  window: [{ start: 7 * 60, end: 20 * 60 }],
  always: [WHOLE_DAY],
  never: [],
};

function getMode(window: TimeWindow | undefined) {
  if (!window) {
    return 'never';
  }
  return isWholeDay(window) ? 'always' : 'window';
}

interface TimeWindowEditorProps {
  /** Undefined for a day without internet. */
  window: TimeWindow | undefined;
  onChange: (windows: TimeWindow[]) => void;
}

export function TimeWindowEditor({ window, onChange }: TimeWindowEditorProps) {
  const { t } = useTranslation();
  const mode = getMode(window);
  return (
    <>
      <FilterTabs
        values={MODES}
        selectedValue={mode}
        getLabel={value => t(`family.hours.modes.${value}`)}
        onSelect={nextMode => nextMode !== mode && onChange(WINDOWS_BY_MODE[nextMode])}
      />
      {window &&
        EDGES.map(edge => {
          const label = t(`family.hours.${edge}`);
          const value = window[edge];
          const setEdge = (minutes: number) => onChange([moveWindowEdge(window, edge, minutes)]);
          return (
            <View key={edge}>
              <StepperRow
                label={label}
                value={value}
                valueText={formatTimeOfDay(value)}
                lowerValue={moveWindowEdge(window, edge, value - WINDOW_STEP_MINUTES)[edge]}
                higherValue={moveWindowEdge(window, edge, value + WINDOW_STEP_MINUTES)[edge]}
                onChange={setEdge}
              />
              <ValueSlider
                label={label}
                value={value}
                maximumValue={MINUTES_PER_DAY}
                step={WINDOW_STEP_MINUTES}
                onValueChange={setEdge}
              />
            </View>
          );
        })}
    </>
  );
}
