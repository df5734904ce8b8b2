import type { NetDevice } from '../../../domain/network/net-device';

export type ComputersParams = {
  ComputerPicker: undefined;
  ComputerAdd: { device?: Pick<NetDevice, 'name' | 'mac' | 'ip'> };
  Computer: { computerId: string };
  ComputerEdit: { computerId: string };
  ComputerPairing: { computerId: string };
  ComputerScreenshot: { computerId: string };
  ComputerCommand: { computerId: string; commandId: string };
  /** Without `commandId`, it adds a command. */
  ComputerCommandEdit: { computerId: string; commandId?: string };
};
