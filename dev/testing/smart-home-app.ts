import { smartDevicesQuery } from '../../src/infrastructure/queries/smart-devices.query';
import { startTestApp } from './test-app';

/** The AINs of the fake router's sample devices. */
export const SAMPLE_AINS = {
  thermostat: '09995 0100001',
  disconnectedThermostat: '09995 0100004',
  socket: '11630 0200001',
  hanFunSocket: '11324 0800001-1',
  lamp: '13077 0300001-1',
  blind: '14276 0400001-1',
  meter: '15282 0500001-1',
  group: 'grp1A2B3C-4D5E6F701',
};

/** The app with cached smart home devices, and a fake router with an empty request log. */
export async function startSmartHomeApp({
  deviceNames,
  ...options
}: Parameters<typeof startTestApp>[0] & { deviceNames?: string[] } = {}) {
  const context = await startTestApp(options);
  const { app, router, routerId } = context;
  if (deviceNames) {
    router.smartHome.keepDevices(...deviceNames);
  }
  const pollDevices = () => smartDevicesQuery.fetch(app, routerId);
  await pollDevices();
  router.requests.clear();

  return {
    ...context,
    pollDevices,
    getCachedDevice: (ain: string) =>
      smartDevicesQuery.getData(app, routerId)?.find(device => device.ain === ain),
    /** Returns one parameter of each request with this `switchcmd`. */
    listSentValues: (commandName: string, fieldName: string) =>
      router.requests.findByName(commandName).map(request => request.fields.get(fieldName)),
  };
}
