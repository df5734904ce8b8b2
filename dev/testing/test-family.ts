import { familyDevicesQuery } from '../../src/infrastructure/queries/family-devices.query';
import { startTestApp } from './test-app';

export const MIA_PROFILE_ID = 'filtprof4101';
export const JONAS_PROFILE_ID = 'filtprof4102';

/** The test app, with short access to the fake's parental control and to the app's devices. */
export async function startTestFamily(options?: Parameters<typeof startTestApp>[0]) {
  const context = await startTestApp(options);

  async function fetchDevices(namePrefix: string) {
    const devices = await familyDevicesQuery.fetch(context.app, context.routerId);
    return devices.filter(({ name }) => name.startsWith(namePrefix));
  }

  return {
    ...context,
    family: context.router.parentalControl,
    fetchDevices,
    fetchDevice: async (name: string) => (await fetchDevices(name))[0]!,
  };
}
