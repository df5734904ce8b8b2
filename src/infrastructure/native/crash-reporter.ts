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
const isEnabled = !__DEV__ && Boolean(TurboModuleRegistry.get('NativeRNFBTurboApp'));

const importCrashlytics = () => import('@react-native-firebase/crashlytics');

async function uploadError(error: Error): Promise<void> {
  const { getCrashlytics, recordError } = await importCrashlytics();
  recordError(getCrashlytics(), error);
}

export const nativeCrashReporter: CrashReporter = {
  recordError: error => void Promise.allSettled([isEnabled && uploadError(error)]),
};

export async function installCrashHandlers(): Promise<void> {
  if (!isEnabled) {
    return;
  }
  const { getCrashlytics } = await importCrashlytics();
  // This installs the library's global handler, which uploads an error with its message and then
  // crashes natively with it. Its replacement passes on only the redacted error.
  getCrashlytics();
  const uploadAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => uploadAndCrash(redactError(error), isFatal));

  // The library tracks rejections only of the `promise` polyfill, which Hermes does not use.
  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => nativeCrashReporter.recordError(redactError(error)),
    onHandled: () => {},
  });
}
