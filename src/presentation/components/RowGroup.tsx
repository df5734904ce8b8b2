import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { SurfaceCard } from './SurfaceCard';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SurfaceCard style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </SurfaceCard>
  );
}

/** One row's part of such a card, for virtualised lists, whose rows have no common parent. */
export function RowGroupSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: theme.border },
  segment: { backgroundColor: theme.surface, overflow: 'hidden' },
  firstSegment: { borderTopLeftRadius: RADIUS.md, borderTopRightRadius: RADIUS.md },
  lastSegment: { borderBottomLeftRadius: RADIUS.md, borderBottomRightRadius: RADIUS.md },
}));
