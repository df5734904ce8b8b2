import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles } from '../hooks/useTheme';
import { TABS } from './tabs';

/** Shows only on a tab's first screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabRoute = state.routes[state.index];
  const focusedScreen = tabRoute && getFocusedRouteNameFromRoute(tabRoute);

  if (focusedScreen && focusedScreen !== TABS[state.index]?.firstScreen) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, labelKey }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={icon} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 3 },
}));
