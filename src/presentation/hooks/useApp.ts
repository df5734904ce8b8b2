import type { Router } from '../../domain/routers/router';
import type { AppContext } from '../../infrastructure/app-context';
import {
  ActiveRouterContext,
  ActiveRouterIdContext,
  AppReactContext,
  useRequiredContext,
} from '../providers/contexts';

export function useApp(): AppContext {
  return useRequiredContext(AppReactContext, 'AppReactContext');
}

export function useRouterId(): string {
  return useRequiredContext(ActiveRouterIdContext, 'ActiveRouterIdContext');
}

export function useActiveRouter(): Router {
  return useRequiredContext(ActiveRouterContext, 'ActiveRouterContext');
}
