import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { CertificateWarning } from '../components/connection/CertificateWarning';
import { SecondFactorSheet } from '../components/connection/SecondFactorSheet';
import { DamagedDataSheet } from '../components/DamagedDataSheet';
import { useTheme } from '../hooks/useTheme';
import { ActiveRouterIdContext } from '../providers/contexts';
import { MainTabs } from './MainTabs';
import type { TabParamList } from './routes';
import { SetupStack } from './stacks/SetupStack';
import { useLinkNavigation } from './useLinkNavigation';

export function RootNavigator() {
  const { isDark, background, surface, text, border, primary, countBadge } = useTheme();
  const hasRouter = useContext(ActiveRouterIdContext) !== undefined;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { background, card: surface, text, border, primary, notification: countBadge },
    }),
    [isDark, background, surface, text, border, primary, countBadge],
  );
  const navigation = useNavigationContainerRef<TabParamList>();
  useLinkNavigation(navigation);

  return (
    <NavigationContainer
      ref={navigation}
      key={hasRouter ? 'tabs' : 'setup'}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {hasRouter ? <MainTabs /> : <SetupStack />}
      {hasRouter && <CertificateWarning />}
      <SecondFactorSheet />
      <DamagedDataSheet />
    </NavigationContainer>
  );
}
