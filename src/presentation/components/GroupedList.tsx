import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { groupListItems, type ListEntry } from './group-list-items';
import { RowGroupSegment } from './RowGroup';
import { SectionTitle } from './SectionTitle';

/** True once the surrounding list has painted its first rows. */
export const ListLayoutContext = createContext(true);

interface GroupedListProps<T> {
  items: T[];
  /** Pass stable functions for `getKey`, `getSection` and `renderRow`, or every row renders again. */
  getKey: (item: T) => string;
  /** Consecutive items of one section share a card. Without it, all items share one untitled card. */
  getSection?: (item: T) => string;
  formatSection?: (section: string) => string;
  renderRow: (item: T) => ReactElement;
  /** Each row draws its own cards, so the list only spaces the rows. */
  hasSeparateCards?: boolean;
  header?: ReactNode;
  /** Shown in place of the rows while `items` is empty. */
  placeholder: ReactElement;
  /** A change of this value, such as a new filter, scrolls back to the top. */
  scrollResetKey?: unknown;
  /** The key of a row to scroll to, once it is in `items`. */
  scrollTargetKey?: string;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualised list of rows in cards. The number of mounted rows does not grow with `items`. */
export function GroupedList<T>({
  items,
  getKey,
  getSection,
  formatSection = String,
  renderRow,
  hasSeparateCards,
  header,
  placeholder,
  scrollResetKey,
  scrollTargetKey,
  onRefresh,
}: GroupedListProps<T>) {
  const listRef = useRef<FlashListRef<ListEntry<T>>>(null);
  const entries = useMemo(
    () => groupListItems(items, getKey, getSection),
    [items, getKey, getSection],
  );

  useEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [scrollResetKey],
  );

  const [isLaidOut, setIsLaidOut] = useState(false);
  const targetIndex = scrollTargetKey
    ? entries.findIndex(({ key }) => key === scrollTargetKey)
    : -1;
  useEffect(() => {
    if (isLaidOut && targetIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: targetIndex,
        viewPosition: 0.5,
        animated: true,
      });
    }
  }, [isLaidOut, targetIndex]);

  const renderEntry = useCallback(
    ({ item: entry, index }: ListRenderItemInfo<ListEntry<T>>) => {
      if (entry.kind === 'section') {
        return (
          <View style={[styles.section, index > 0 && styles.spaced]}>
            <SectionTitle title={formatSection(entry.section)} />
          </View>
        );
      }
      return hasSeparateCards ? (
        <View style={!entry.isFirst && styles.spaced}>{renderRow(entry.item)}</View>
      ) : (
        <RowGroupSegment isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.item)}
        </RowGroupSegment>
      );
    },
    [formatSection, hasSeparateCards, renderRow],
  );

  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ListLayoutContext value={isLaidOut}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={entry => entry.key}
        getItemType={entry => entry.kind}
        // New items at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
        onLoad={() => setIsLaidOut(true)}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            {/* An empty last child adds the gap only after a header that has content. */}
            <View />
          </View>
        }
        ListEmptyComponent={placeholder}
      />
    </ListLayoutContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.md },
  header: { gap: SPACING.gap },
  section: { paddingBottom: SPACING.gap },
  spaced: { paddingTop: SPACING.gap },
});
