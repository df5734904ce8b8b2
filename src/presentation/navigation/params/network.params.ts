export type NetworkParams = {
  Network: undefined;
  GuestAccess: undefined;
  DeviceIcons: undefined;
};
