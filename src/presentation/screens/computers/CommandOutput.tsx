import { FlashList } from '@shopify/flash-list';
import { useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { splitIntoBlocks } from '../../../domain/computers/command-output';
import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

/** Scrolls `children` and the output under them. The output can have 1 MB, so it is virtualised. */
export function CommandOutput({ output, children }: PropsWithChildren<{ output: string }>) {
  const styles = useStyles();
  const blocks = useMemo(() => splitIntoBlocks(output), [output]);

  return (
    <FlashList
      data={blocks}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item: block, index }) => (
        <View
          style={[
            styles.block,
            index === 0 && styles.firstBlock,
            index === blocks.length - 1 && styles.lastBlock,
          ]}
        >
          <AppText variant="detail" isMonospace selectable>
            {block}
          </AppText>
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(theme => ({
  content: { padding: SPACING.md },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  block: { paddingHorizontal: SPACING.md, backgroundColor: theme.surface },
  firstBlock: {
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  lastBlock: {
    paddingBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
}));
