import { useErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { resolveLanguage, settingsSchema } from '../../../domain/settings';
import { de } from '../../../i18n/de';
import { en } from '../../../i18n/en';
import type { AppContext } from '../../../infrastructure/app-context';
import { ActionButton } from '../../components/ActionButton';
import { EmptyView } from '../../components/EmptyView';
import { ScrollContent } from '../../components/ScrollContent';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { ThemeContext } from '../../providers/contexts';

const DEFAULT_PREFERENCES = createStore(() => settingsSchema.parse({}));

interface CrashScreenProps {
  /** Undefined when the app failed to start. */
  app: AppContext | undefined;
  deviceLocale: string;
}

/** The error boundary's fallback. It needs no provider, because any of them can have failed. */
export function CrashScreen({ app, deviceLocale }: CrashScreenProps) {
  const { resetBoundary } = useErrorBoundary();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const systemScheme = useColorScheme();
  const settings = useStore(app?.preferences ?? DEFAULT_PREFERENCES);
  const scheme = settings.theme === 'system' ? systemScheme : settings.theme;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const translations = { en, de }[resolveLanguage(settings.language, deviceLocale)];
  const { title, message, action } = translations.settings[app ? 'crash' : 'startFailure'];

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View
        style={[styles.screen, { backgroundColor: theme.background, paddingTop, paddingBottom }]}
      >
        <ScrollContent>
          <EmptyView icon="error-outline" tone="error" title={title} message={message} />
          <ActionButton label={action} onPress={resetBoundary} />
        </ScrollContent>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
