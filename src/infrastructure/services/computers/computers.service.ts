import { removeDirectory } from '../../../data/storage/files';
import { getComputersStore } from '../../../data/store/computers.store';
import { getComputerPrefix, type Computer } from '../../../domain/computers/computer';
import type { CommandSettings, ComputerSettings } from '../../../domain/computers/computer-forms';
import { AppError } from '../../../domain/errors';
import type { AppContext } from '../../app-context';
import { removeSecret } from '../app/secrets.service';

function assertUniqueMac(computers: Computer[], { id, mac }: Computer): void {
  const duplicate = computers.find(other => other.mac === mac && other.id !== id);
  if (duplicate) {
    throw new AppError('duplicateComputer', `Computer ${duplicate.id} has the same MAC address`, {
      name: duplicate.name,
    });
  }
}

export async function addComputer(
  app: AppContext,
  routerId: string,
  settings: ComputerSettings,
): Promise<Computer> {
  const id = app.platform.crypto.createUuid();
  const computer: Computer = {
    ...settings,
    id,
    routerId,
    agentSecretRef: `${getComputerPrefix({ id, routerId })}secret`,
    commands: [],
  };
  await getComputersStore(app.storage, routerId).update(computers => {
    assertUniqueMac(computers, computer);
    return [...computers, computer];
  });
  return computer;
}

export function updateComputer(
  app: AppContext,
  { id, routerId }: Computer,
  getChanges: (current: Computer) => Partial<Computer>,
): Promise<void> {
  return getComputersStore(app.storage, routerId).update(computers =>
    computers.map(computer => {
      if (computer.id !== id) {
        return computer;
      }
      const updatedComputer = { ...computer, ...getChanges(computer) };
      assertUniqueMac(computers, updatedComputer);
      return updatedComputer;
    }),
  );
}

/** Removes the computer with its secret and its screenshot. */
export async function deleteComputer(app: AppContext, computer: Computer): Promise<void> {
  // The record goes last: after a failure, the computer is still listed and the user can try again.
  await removeSecret(app.platform, computer.agentSecretRef);
  await removeDirectory(app.platform.files, getComputerPrefix(computer));
  await getComputersStore(app.storage, computer.routerId).update(computers =>
    computers.filter(({ id }) => id !== computer.id),
  );
}

export function addCommand(
  app: AppContext,
  computer: Computer,
  settings: CommandSettings,
): Promise<void> {
  const command = { ...settings, id: app.platform.crypto.createUuid() };
  return updateComputer(app, computer, ({ commands }) => ({ commands: [...commands, command] }));
}

export function updateCommand(
  app: AppContext,
  computer: Computer,
  commandId: string,
  settings: CommandSettings,
): Promise<void> {
  return updateComputer(app, computer, ({ commands }) => ({
    commands: commands.map(command =>
      command.id === commandId ? { ...command, ...settings } : command,
    ),
  }));
}

export function deleteCommand(
  app: AppContext,
  computer: Computer,
  commandId: string,
): Promise<void> {
  return updateComputer(app, computer, ({ commands }) => ({
    commands: commands.filter(({ id }) => id !== commandId),
  }));
}
