import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { AppContext } from '../../infrastructure/app-context';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import {
  ActiveRouterContext,
  ActiveRouterIdContext,
  AppReactContext,
  ThemeContext,
} from './contexts';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

interface AppProvidersProps {
  app: AppContext;
  /** Drawn above the screens and the sheets. */
  overlay?: ReactNode;
}

export function AppProviders({ app, overlay, children }: PropsWithChildren<AppProvidersProps>) {
  const systemScheme = useColorScheme();
  const themeSetting = useStore(app.preferences, settings => settings.theme);
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';

  const routers = useStore(app.routers);
  const selectedId = useStore(app.selectedRouterId);
  const activeRouter =
    routers.find(({ id }) => id === selectedId) ?? routers.find(({ isDefault }) => isDefault);

  return (
    <AppReactContext value={app}>
      <QueryClientProvider client={app.queryClient}>
        <I18nextProvider i18n={app.i18n}>
          <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
            <ActiveRouterContext value={activeRouter}>
              <ActiveRouterIdContext value={activeRouter?.id}>
                <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
                <ToastProvider>
                  <SheetProvider>{children}</SheetProvider>
                  {overlay}
                </ToastProvider>
              </ActiveRouterIdContext>
            </ActiveRouterContext>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}
