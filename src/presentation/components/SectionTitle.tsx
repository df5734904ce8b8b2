import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/theme';
import type { LabeledAction } from './ActionButton';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  /** `label` is the small uppercase title above settings rows. */
  variant?: 'title' | 'label';
  action?: LabeledAction;
  /** Static content at the end of the line, such as a badge. */
  trailing?: ReactNode;
}

export function SectionTitle({ title, variant = 'title', action, trailing }: SectionTitleProps) {
  const isLabel = variant === 'label';
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant={isLabel ? 'overline' : 'bodyStrong'}
        color={isLabel ? 'secondaryText' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          isDisabled={action.isDisabled || action.isLoading}
          onPress={action.onPress}
          style={styles.action}
        >
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    alignItems: 'center',
    marginTop: SPACING.xs,
    marginBottom: -SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The negative margin keeps the touch target from making the title taller.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.gap,
    paddingVertical: SPACING.gap,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
