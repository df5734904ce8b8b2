import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { DeviceCommand } from '../../../domain/smart-home/device-command';
import { defineRouterSingleton, type AppContext } from '../../app-context';
import { sendDeviceCommand } from '../../queries/smart-devices.query';

const DEBOUNCE_MS = 500;

/** The commands of steppers and sliders. */
const DEBOUNCED_TYPES: DeviceCommand['type'][] = ['target', 'level', 'position'];

/** Commands with the same key set the same value, so the later one replaces the earlier one. */
function getValueKey({ ain, type }: DeviceCommand): string {
  return `${ain} ${type === 'move' ? 'position' : type}`;
}

/** Holds the commands of on-screen controls until the router has answered. */
class DeviceCommandScheduler {
  /** Controls show these on top of the cached state, so a poll cannot move them back. */
  readonly pendingCommands = createStore<DeviceCommand[]>(() => []);
  private readonly debounceResolvers = new Set<() => void>();
  private readonly locksByAin = new Map<string, pLimit.Limit>();

  constructor(
    private readonly app: AppContext,
    private readonly routerId: string,
  ) {
    // Timers can be paused in the background.
    app.platform.lifecycle.subscribe(() => this.flushCommands());
  }

  /** Rejects when the router refuses `command`. Resolves without a request once it is replaced. */
  async submitCommand(command: DeviceCommand): Promise<void> {
    const otherCommands = this.pendingCommands
      .getState()
      .filter(pending => getValueKey(pending) !== getValueKey(command));
    this.pendingCommands.setState([...otherCommands, command], true);
    try {
      if (DEBOUNCED_TYPES.includes(command.type)) {
        await this.waitForDebounce();
      }
      await this.sendInOrder(command);
    } finally {
      this.pendingCommands.setState(
        commands => commands.filter(pending => pending !== command),
        true,
      );
    }
  }

  /** Ends every debounce now. */
  flushCommands(): void {
    this.debounceResolvers.forEach(endDebounce => endDebounce());
  }

  private waitForDebounce(): Promise<void> {
    return new Promise(resolve => {
      const endDebounce = () => {
        clearTimeout(timer);
        this.debounceResolvers.delete(endDebounce);
        resolve();
      };
      const timer = setTimeout(endDebounce, DEBOUNCE_MS);
      this.debounceResolvers.add(endDebounce);
    });
  }

  /** Concurrent requests use different sockets, and could reach the router in the wrong order. */
  private sendInOrder(command: DeviceCommand): Promise<void> {
    const runExclusively = this.locksByAin.get(command.ain) ?? pLimit(1);
    this.locksByAin.set(command.ain, runExclusively);
    return runExclusively(async () => {
      if (this.pendingCommands.getState().includes(command)) {
        await sendDeviceCommand(this.app, this.routerId, command);
      }
    });
  }
}

export const getCommandScheduler = defineRouterSingleton(
  (app, routerId) => new DeviceCommandScheduler(app, routerId),
);
