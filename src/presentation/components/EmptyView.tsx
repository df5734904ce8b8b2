import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '../constants/theme';
import { ActionButton, type LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyViewProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: LabeledAction;
}

export function EmptyView({ icon, tone = 'neutral', title, message, action }: EmptyViewProps) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} tone={tone} size={80} />
      <AppText variant="subheading" role="heading" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText variant="detail" color="secondaryText" isCentered>
        {message}
      </AppText>
      {action && <ActionButton {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  spaced: { marginTop: SPACING.sm },
});
