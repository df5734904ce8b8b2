import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './useTheme';

/** Pull to refresh. The spinner shows only for the user's own refresh, not for polls. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const theme = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={theme.primary}
      colors={[theme.primary]}
      progressBackgroundColor={theme.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
