import { StyleSheet, View } from 'react-native';
import type { LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ValueStepperProps {
  valueText: string;
  decrement: LabeledAction;
  increment: LabeledAction;
}

export function ValueStepper({ valueText, decrement, increment }: ValueStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton {...decrement} icon="remove" isTinted />
      <AppText
        variant="display"
        isCentered
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.value}
      >
        {valueText}
      </AppText>
      <IconButton {...increment} icon="add" isTinted />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
