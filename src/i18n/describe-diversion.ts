import type { TFunction } from 'i18next';
import { getTargetMachineIndex, isCallBlock, type Diversion } from '../domain/diversions/diversion';
import type { AnsweringMachine } from '../domain/voicemail/voicemail';
import { formatMachineName } from './format-machine-name';

const INTERNAL_NUMBER = /^(\*\*)?\d{1,3}$/;

interface NameSources {
  /** Returns the contact's name, or else the formatted number. */
  describeNumber: (number: string) => string;
  machines?: AnsweringMachine[];
}

function describeTarget(
  t: TFunction,
  diversion: Diversion,
  { describeNumber, machines }: NameSources,
): string {
  const index = getTargetMachineIndex(diversion);
  if (index !== undefined) {
    const name = machines?.find(machine => machine.index === index)?.name;
    return name ? t('diversions.targets.machine', { name }) : formatMachineName(t, { index });
  }
  return INTERNAL_NUMBER.test(diversion.toNumber)
    ? t('diversions.targets.internal', { number: diversion.toNumber })
    : describeNumber(diversion.toNumber);
}

/** Returns a sentence such as "All calls go to Anna". For a rule without a target, only its calls. */
export function describeDiversion(
  t: TFunction,
  diversion: Diversion,
  sources: NameSources,
): string {
  const { scope, fromNumber, toNumber, mode } = diversion;
  const calls = t(`diversions.scopes.${scope}`, {
    number: scope === 'toPhoneSocket' ? fromNumber : sources.describeNumber(fromNumber),
  });
  if (isCallBlock(diversion) || toNumber === '') {
    return calls;
  }
  const target = describeTarget(t, diversion, sources);
  return t(mode === 'parallel' ? 'diversions.parallelRule' : 'diversions.rule', { calls, target });
}
