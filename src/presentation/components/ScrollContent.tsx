import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

/** The scrolling column of cards that most screens consist of. */
export function ScrollContent({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={useRefreshControl(onRefresh)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md, gap: SPACING.gap },
});
