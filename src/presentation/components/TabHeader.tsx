import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { RouterSwitcher } from './routers/RouterSwitcher';
import { SearchField, type SearchFieldProps } from './SearchField';

export interface TabHeaderProps {
  title: string;
  actions?: ReactNode;
  /** Adds a button that opens a search field under the title. */
  search?: SearchFieldProps;
  /** `FilterTabs` with `isInHeader`. */
  filters?: ReactNode;
}

export function TabHeader({ title, actions, search, filters }: TabHeaderProps) {
  const { t } = useTranslation();
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch() {
    search?.onChange('');
    setIsSearching(!isSearching);
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <RouterSwitcher />
          <AppText variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        </View>
        {search && (
          <IconButton
            icon={isSearching ? 'search-off' : 'search'}
            label={t(isSearching ? 'common.closeSearch' : 'common.search')}
            onPress={toggleSearch}
          />
        )}
        {actions}
      </View>
      {search && isSearching && (
        <View style={styles.search}>
          <SearchField {...search} autoFocus />
        </View>
      )}
      {filters}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  titleRow: {
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titles: { flex: 1 },
  search: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
