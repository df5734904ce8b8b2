import { useStore } from 'zustand';
import { getCallthroughStore } from '../../data/store/callthrough.store';
import type { CallthroughConfig } from '../../domain/dialing/callthrough';
import { useApp, useRouterId } from './useApp';

/** Null while callthrough is not set up for the active router. */
export function useCallthroughConfig(): CallthroughConfig | null {
  return useStore(getCallthroughStore(useApp().storage, useRouterId()));
}
