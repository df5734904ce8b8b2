import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

interface ScrollContentProps {
  /** Scrolls to the end when the visible area changes, such as when the footer grows. */
  keepsEndVisible?: boolean;
  onRefresh?: () => Promise<unknown>;
}

/** The scrolling column of cards that most screens consist of. */
export function ScrollContent({
  keepsEndVisible,
  onRefresh,
  children,
}: PropsWithChildren<ScrollContentProps>) {
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={() => keepsEndVisible && scrollRef.current?.scrollToEnd()}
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
