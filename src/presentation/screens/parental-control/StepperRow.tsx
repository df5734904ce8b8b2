import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ValueStepper } from '../../components/ValueStepper';
import { useHasLargeText } from '../../hooks/useHasLargeText';

interface StepperRowProps {
  label: string;
  value: number;
  valueText: string;
  /** A button is disabled while its value equals `value`. */
  lowerValue: number;
  higherValue: number;
  /** Shows only the value, in large type. */
  isLarge?: boolean;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

export function StepperRow(props: StepperRowProps) {
  const { label, value, valueText, isDisabled, onChange } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const createStep = (direction: 'decrease' | 'increase', nextValue: number) => ({
    label: t(`family.${direction}`, { label }),
    isDisabled: isDisabled || nextValue === value,
    onPress: () => onChange(nextValue),
  });
  const decrement = createStep('decrease', props.lowerValue);
  const increment = createStep('increase', props.higherValue);

  if (props.isLarge) {
    return <ValueStepper valueText={valueText} decrement={decrement} increment={increment} />;
  }
  return (
    <View style={!hasLargeText && styles.row}>
      <AppText variant="bodyMedium" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.row}>
        <IconButton {...decrement} icon="remove" isTinted />
        <AppText variant="bodyStrong" isCentered aria-live="polite" style={styles.value}>
          {valueText}
        </AppText>
        <IconButton {...increment} icon="add" isTinted />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { flexGrow: 1 },
  value: { flexGrow: 1, minWidth: 112 },
});
