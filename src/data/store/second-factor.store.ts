import { createStore } from 'zustand/vanilla';
import type { SecondFactorRequest } from '../../domain/routers/second-factor';

interface SecondFactorState {
  /** True while a component that can show the request is mounted. */
  hasPresenter: boolean;
  request: SecondFactorRequest | undefined;
}

export function createSecondFactorStore() {
  return createStore<SecondFactorState>(() => ({ hasPresenter: false, request: undefined }));
}

export type SecondFactorStore = ReturnType<typeof createSecondFactorStore>;
