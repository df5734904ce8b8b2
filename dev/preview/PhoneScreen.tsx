import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import type { AppContext } from '../../src/infrastructure/app-context';

const PHONE_INSETS = { top: 44, right: 0, bottom: 20, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function PhoneScreen({
  app,
  hasInsets,
  children,
}: PropsWithChildren<{ app: AppContext; hasInsets: boolean }>) {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasInsets ? PHONE_INSETS : NO_INSETS}>
        <App platform={app.platform} loadApp={() => Promise.resolve(app)}>
          {children}
        </App>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
