import { useStore } from 'zustand';
import type { Settings } from '../../domain/settings';
import { updateSettings } from '../../infrastructure/services/app/settings.service';
import { useApp } from './useApp';
import { useAppMutation } from './useAppMutation';

/** Returns a setting and its setter. A failed save shows a toast and leaves the setting unchanged. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const value = useStore(useApp().preferences, settings => settings[name]);
  const update = useAppMutation(updateSettings);
  return [value, (nextValue: Settings[Name]) => update.mutate({ [name]: nextValue })] as const;
}
