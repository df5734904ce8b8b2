import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../../domain/platform/crash-reporter';
import { redactError } from '../../domain/redact-error';

interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
    onHandled: () => void;
  }): void;
}

// A build without a configuration file has no Firebase, and the import would throw.
// A debug build keeps React Native's own handlers, which show the messages.
const firebase =
  !__DEV__ && TurboModuleRegistry.get('NativeRNFBTurboApp')
    ? (require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule)
    : undefined;

export const nativeCrashReporter: CrashReporter = {
  recordError: error => firebase?.recordError(firebase.getCrashlytics(), error),
};

export function installCrashHandlers(): void {
  if (!firebase) {
    return;
  }
  // This installs the library's global handler, which uploads an error with its message and then
  // crashes natively with it. Its replacement passes on only the redacted error.
  firebase.getCrashlytics();
  const uploadAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadAndCrash(redactError(error), isFatal));

  // The library tracks rejections only of the `promise` polyfill, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => nativeCrashReporter.recordError(redactError(error)),
    onHandled: () => {},
  });
}
