import { getCallHistoryStore } from '../../src/data/store/call-history.store';
import { ignoreFailure } from '../../src/domain/errors';
import type { LocalNotification } from '../../src/domain/platform/notifications';
import { callsQuery } from '../../src/infrastructure/queries/calls.query';
import { updateSettings } from '../../src/infrastructure/services/app/settings.service';
import type { Fault } from '../fake-router/core/faults';
import type { FakeCall } from '../fake-router/sample-calls';
import { advanceUntilSettled } from './fake-clock';
import { launchHeadless } from './running-app';
import { startSimulatedAppWithTwoRouters, type SimulatedApp } from './simulated-app';

/** How the app must list each kind of call, and the channel on which it must notify. */
export const CALL_KINDS = {
  missed: { type: 'missed', channel: 'missedCall' },
  incoming: { type: 'incoming', channel: 'answeredCall' },
  voicemail: { type: 'missed', channel: 'voicemail' },
  fax: { type: 'incoming', channel: 'fax' },
  outgoing: { type: 'outgoing', channel: undefined },
  rejected: { type: 'blocked', channel: undefined },
  activeIncoming: { type: 'active', channel: undefined },
};

export type CallKind = keyof typeof CALL_KINDS;
export type PhoneFault = 'away' | 'storageFull' | 'notifierRefuses';

export type Step = { routerIndex: 0 | 1 } & (
  | { type: 'addCall'; kind: CallKind; number: string }
  | { type: 'endCalls'; kind: 'missed' | 'incoming' }
  | { type: 'pollWithReplyFault'; fault: Fault; skipCount: number }
  | { type: 'pollWithPhoneFault'; fault: PhoneFault }
  | {
      type:
        | 'poll'
        | 'pollDuringRefresh'
        | 'relaunch'
        | 'wait'
        | 'expireSessions'
        | 'restart'
        | 'clearOnRouter';
    }
);

/** Two routers, a phone that polls them, and a record of what really happened. */
export class CallSimulation {
  private readonly calls: { routerIndex: number; kind: CallKind; call: FakeCall }[] = [];
  private readonly notifications: LocalNotification[] = [];
  private process: Pick<SimulatedApp, 'app' | 'platform'>;

  private constructor(private readonly homes: [SimulatedApp, SimulatedApp]) {
    this.process = homes[0];
  }

  /** Runs `steps`, and one last poll without a fault. */
  static async runSteps(steps: Step[]): Promise<CallSimulation> {
    const homes = await startSimulatedAppWithTwoRouters();
    homes.forEach(({ router }) => router.calls.clear());
    await updateSettings(homes[0].app, { notifyAnsweredCalls: true });
    const simulation = new CallSimulation(homes);
    await simulation.relaunchApp();
    await simulation.pollRouters();
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.pollAfterRecovery();
    return simulation;
  }

  // The name of a call is unique, and is no part of how the app identifies the call.

  listExpectedCalls(): string[] {
    return this.calls
      .map(({ routerIndex, kind, call }) => `${routerIndex} ${call.name} ${CALL_KINDS[kind].type}`)
      .sort();
  }

  listStoredCalls(): string[] {
    return this.listEntries()
      .map(({ routerIndex, name, type }) => `${routerIndex} ${name} ${type}`)
      .sort();
  }

  listExpectedNotifications(): string[] {
    return this.calls
      .filter(({ kind }) => CALL_KINDS[kind].channel)
      .map(
        ({ routerIndex, kind, call }) => `${routerIndex} ${call.name} ${CALL_KINDS[kind].channel}`,
      )
      .sort();
  }

  listRaisedNotifications(): string[] {
    const entries = this.listEntries();
    return this.notifications
      .map(({ id, channel }) => {
        const entry = entries.find(other => id === `routers/${other.routerId}/call/${other.id}`);
        return `${entry?.routerIndex} ${entry?.name} ${channel.id}`;
      })
      .sort();
  }

  private listEntries() {
    return this.homes.flatMap(({ routerId }, routerIndex) =>
      getCallHistoryStore(this.process.app.storage, routerId)
        .getState()
        .entries.map(entry => ({ ...entry, routerIndex })),
    );
  }

  private async runStep(step: Step): Promise<void> {
    const { router, routerId } = this.homes[step.routerIndex];
    switch (step.type) {
      case 'addCall':
        return this.addCall(step);
      case 'endCalls':
        return this.endCalls(step.routerIndex, step.kind);
      case 'wait':
        return jest.advanceTimersByTime(60_000);
      case 'expireSessions':
        return router.expireSessions();
      case 'restart':
        return router.restart(60_000);
      case 'relaunch':
        return this.relaunchApp();
      case 'poll':
        return this.pollRouters();
      case 'pollDuringRefresh':
        void ignoreFailure(callsQuery.fetch(this.process.app, routerId));
        return this.pollRouters();
      case 'pollWithReplyFault':
        router.faults.injectAfter(step.skipCount, step.fault);
        await this.pollRouters();
        return router.faults.clear();
      case 'pollWithPhoneFault':
        this.setPhoneFault(step.fault);
        await this.pollRouters();
        return this.setPhoneFault(undefined);
      case 'clearOnRouter':
        // No app can list a call that is cleared before any poll has seen it.
        this.endCalls(step.routerIndex, 'incoming');
        await this.pollAfterRecovery();
        return router.calls.clear();
    }
  }

  private addCall({ routerIndex, kind, number }: Extract<Step, { type: 'addCall' }>): void {
    const { router } = this.homes[routerIndex];
    const party = { number, name: `call-${this.calls.length}` };
    let call: FakeCall;
    if (kind === 'voicemail') {
      call = router.voicemail.addMessage(party).call;
    } else if (kind === 'fax') {
      call = router.fax.receiveFax(party);
    } else {
      call = router.calls.add({ ...party, type: kind });
    }
    this.calls.push({ routerIndex, kind, call });
  }

  private endCalls(routerIndex: number, kind: 'missed' | 'incoming'): void {
    for (const record of this.calls) {
      if (record.routerIndex === routerIndex && record.kind === 'activeIncoming') {
        record.kind = kind;
        record.call.type = kind;
      }
    }
  }

  private setPhoneFault(fault: PhoneFault | undefined): void {
    const { keyValueStore, notifier } = this.process.platform;
    this.homes[0].network.moveTo(fault === 'away' ? 'away' : 'home');
    keyValueStore.writeFailure = fault === 'storageFull' ? new Error('ENOSPC') : undefined;
    notifier.failure = fault === 'notifierRefuses' ? new Error('Refused') : undefined;
  }

  private pollRouters(): Promise<void> {
    return advanceUntilSettled(this.process.platform.scheduler.runTask());
  }

  /** Lets a restart end first. */
  private pollAfterRecovery(): Promise<void> {
    jest.advanceTimersByTime(60_000);
    return this.pollRouters();
  }

  private async relaunchApp(): Promise<void> {
    this.homes.forEach(({ routerId }) => this.process.app.connections.removeConnection(routerId));
    this.process = await launchHeadless(this.homes[0].phone);
    const { notifier } = this.process.platform;
    const display = notifier.display.bind(notifier);
    jest.spyOn(notifier, 'display').mockImplementation(async notification => {
      await display(notification);
      this.notifications.push(notification);
    });
  }
}
