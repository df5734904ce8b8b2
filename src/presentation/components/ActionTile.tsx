import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, type Tone } from '../constants/theme';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const MAX_SHOWN_COUNT = 99;

interface ActionTileProps {
  icon: IconName;
  tone?: Tone;
  label: string;
  badgeCount?: number;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionTile({
  icon,
  tone,
  label,
  badgeCount = 0,
  isDisabled,
  onPress,
}: ActionTileProps) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      <View>
        <IconBadge name={icon} tone={tone} size={44} />
        {badgeCount > 0 && (
          <View style={styles.count}>
            <AppText variant="caption" color="onHero" maxFontSizeMultiplier={1.2}>
              {badgeCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={hasLargeText ? 2 : 1.15}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Up to four tiles of equal width. With large text, two share a line. */
export function ActionTileRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createThemedStyles(theme => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACING.gap,
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
  wideTile: { minWidth: '40%' },
  count: {
    position: 'absolute',
    top: -4,
    right: -8,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.countBadge,
  },
}));
