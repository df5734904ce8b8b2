import type { BlockRule } from '../../src/domain/phonebook/block-rule';
import type { Phonebook } from '../../src/domain/phonebook/phonebook';

export function createPhonebook(numbersByName: Record<string, string[]>): Phonebook {
  const entries = Object.entries(numbersByName).map(([name, numbers], index) => ({
    id: `0_${index}`,
    routerId: 'router-1',
    phonebookId: 0,
    uniqueId: String(index),
    name,
    numbers: numbers.map(number => ({ number, type: 'home' as const })),
    isVip: false,
  }));
  return { id: 0, name: 'Household', isOnline: false, entries };
}

export function createBlockRule(number: string): BlockRule {
  return { id: '1_0', routerId: 'router-1', uniqueId: '1', number };
}
