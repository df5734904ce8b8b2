import { z } from 'zod';

const MIN_TARGET_C = 8;
const MAX_TARGET_C = 28;
const TARGET_STEP_C = 0.5;
const DEFAULT_COMFORT_C = 21;

/** Ordered by the router's error code, from 1. */
export const VALVE_STATES = [
  'adaptationFailed',
  'strokeTooShort',
  'stuck',
  'preparingInstallation',
  'installing',
  'adapting',
] as const;

export const TIMED_MODES = ['boost', 'windowOpen'] as const;
export type TimedMode = (typeof TIMED_MODES)[number];

/** The valve is permanently closed or fully open, in place of a target temperature. */
export const valveModeSchema = z.enum(['off', 'on']);

const targetSchema = z.union([z.number(), valveModeSchema]);
/** Degrees Celsius, or a valve mode. */
export type ThermostatTarget = z.infer<typeof targetSchema>;

/** Defined while the mode is active. FRITZ!OS before 7.20 reports no end time. */
const timedModeSchema = z.object({ endsAt: z.number().optional() }).optional();

/** Times are Unix time in milliseconds. */
export const thermostatSchema = z.object({
  comfortTarget: targetSchema.optional(),
  ecoTarget: targetSchema.optional(),
  nextChange: z.object({ startsAt: z.number(), target: targetSchema }).optional(),
  valveState: z.enum(VALVE_STATES).optional(),
  supportsTimedModes: z.boolean(),
  boost: timedModeSchema,
  windowOpen: timedModeSchema,
});

export type Thermostat = z.infer<typeof thermostatSchema>;

/** Returns the nearest temperature that a thermostat accepts. */
export function roundTargetC(celsius: number): number {
  const roundedC = Math.round(celsius / TARGET_STEP_C) * TARGET_STEP_C;
  return Math.min(Math.max(roundedC, MIN_TARGET_C), MAX_TARGET_C);
}

/**
 * Returns the temperature one step up or down, or undefined at the end of the range. From a valve
 * mode or an unknown target, a step leads to the comfort temperature.
 */
export function stepTarget(
  target: ThermostatTarget | undefined,
  direction: 1 | -1,
  comfortTarget?: ThermostatTarget,
): number | undefined {
  if (typeof target !== 'number') {
    const comfortC = typeof comfortTarget === 'number' ? comfortTarget : DEFAULT_COMFORT_C;
    return target === (direction === 1 ? 'on' : 'off') ? undefined : roundTargetC(comfortC);
  }
  const isAtLimit = direction === 1 ? target >= MAX_TARGET_C : target <= MIN_TARGET_C;
  return isAtLimit ? undefined : roundTargetC(target + direction * TARGET_STEP_C);
}

interface TargetPreset {
  name: 'off' | 'eco' | 'comfort' | 'on';
  target: ThermostatTarget;
}

/** Returns the valve modes, and between them the temperatures of the thermostat's schedule. */
export function listPresets(thermostat: Thermostat | undefined): TargetPreset[] {
  const schedulePresets: Partial<TargetPreset>[] = [
    { name: 'eco', target: thermostat?.ecoTarget },
    { name: 'comfort', target: thermostat?.comfortTarget },
  ];
  return [
    { name: 'off', target: 'off' },
    ...schedulePresets.filter(
      (preset): preset is TargetPreset => typeof preset.target === 'number',
    ),
    { name: 'on', target: 'on' },
  ];
}

/** False for the states that a thermostat passes through while it is installed. */
export function isValveError(state: (typeof VALVE_STATES)[number]): boolean {
  return ['adaptationFailed', 'strokeTooShort', 'stuck'].includes(state);
}
