import { useStore } from 'zustand';
import { isDisconnected, type ConnectionState } from '../../domain/routers/connection-state';
import { useApp, useRouterId } from './useApp';

function useConnectionStore() {
  return useApp().connections.getConnection(useRouterId()).state;
}

export function useConnectionState(): ConnectionState {
  return useStore(useConnectionStore());
}

/** True while actions that need the active router must be disabled. */
export function useIsOffline(): boolean {
  return useStore(useConnectionStore(), isDisconnected);
}
