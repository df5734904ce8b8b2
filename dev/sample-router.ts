import { DEFAULT_HOST, DEFAULT_HTTPS_PORT } from '../src/domain/routers/router';
import type { AppContext } from '../src/infrastructure/app-context';
import { probeRouter } from '../src/infrastructure/services/routers/router-probe.service';
import {
  addRouter,
  assertCanAddRouter,
  verifyLogin,
} from '../src/infrastructure/services/routers/setup.service';
import { SAMPLE_LOGIN } from './sample-login';

export interface SampleRouterOptions {
  name?: string;
  host?: string;
  hasRemoteAccess?: boolean;
}

/** Does what the wizard does, with every permission granted. Returns the router's id. */
export async function addSampleRouter(
  app: AppContext,
  { name = 'Home', host = DEFAULT_HOST, hasRemoteAccess = false }: SampleRouterOptions = {},
): Promise<string> {
  await app.platform.permissions.request('notifications');
  await app.platform.permissions.request('location');
  await app.platform.permissions.request('backgroundLocation');
  const candidate = await probeRouter(app.platform, { host });
  assertCanAddRouter(app, candidate);
  const login = await verifyLogin(app, candidate, SAMPLE_LOGIN);
  const { host: remoteHost, httpsPort = DEFAULT_HTTPS_PORT } = login.remoteAccess;
  return addRouter(app, login, {
    name,
    remoteHost: hasRemoteAccess ? remoteHost : undefined,
    remotePort: httpsPort,
  });
}
