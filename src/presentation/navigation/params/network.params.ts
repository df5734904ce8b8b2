export type NetworkParams = {
  Network: undefined;
  GuestAccess: undefined;
  GuestAccessEdit: undefined;
  Wps: undefined;
  NetworkDevices: { focusesSearch: boolean } | undefined;
  NetworkDevice: { deviceId: string };
  DeviceIcons: undefined;
};
