import { createContext, useContext, type Context } from 'react';
import type { Router } from '../../domain/routers/router';
import type { AppContext } from '../../infrastructure/app-context';
import { LIGHT_THEME } from '../constants/theme';

export const AppReactContext = createContext<AppContext | undefined>(undefined);
export const ThemeContext = createContext(LIGHT_THEME);
export const ActiveRouterContext = createContext<Router | undefined>(undefined);
/** Separate from the router, so that most components do not render again when `lastSeen` changes. */
export const ActiveRouterIdContext = createContext<string | undefined>(undefined);

export function useRequiredContext<T>(context: Context<T | undefined>, contextName: string): T {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`${contextName} has no value here`);
  }
  return value;
}
