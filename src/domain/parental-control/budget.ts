import { UNLIMITED_MINUTES } from './profile';
import { isSameEveryDay } from './time-plan';

// There is no step 0, because the router stores a budget of 0 as no limit.
const BUDGET_STEPS = [
  ...[15, 30, 45, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 360, 420, 480, 600, 720],
  UNLIMITED_MINUTES,
];

export function increaseBudget(minutes: number): number {
  return BUDGET_STEPS.find(step => step > minutes) ?? minutes;
}

export function decreaseBudget(minutes: number): number {
  return BUDGET_STEPS.filter(step => step < minutes).at(-1) ?? minutes;
}

export function hasBudget(budgetMinutes: number[] = []): boolean {
  return budgetMinutes.some(minutes => minutes < UNLIMITED_MINUTES);
}

/** Returns the limit that all weekdays have in common, if there is one. */
export function getDailyMinutes(budgetMinutes: number[] = []): number | undefined {
  const [minutes] = budgetMinutes;
  return isSameEveryDay(budgetMinutes) && minutes !== UNLIMITED_MINUTES ? minutes : undefined;
}
