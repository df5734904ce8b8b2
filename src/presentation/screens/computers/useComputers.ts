import { useState } from 'react';
import { useStore } from 'zustand';
import { getComputersStore } from '../../../data/store/computers.store';
import type { Computer, SavedCommand } from '../../../domain/computers/computer';
import { useApp, useRouterId } from '../../hooks/useApp';

/** After a deletion it returns the item as first seen, because its screens render while they close. */
function useRetainedItem<T extends { id: string }>(items: T[], itemId: string): T {
  const currentItem = items.find(({ id }) => id === itemId);
  const [initialItem] = useState(currentItem);
  const item = currentItem ?? initialItem;
  if (!item) {
    throw new Error(`No item has the id ${itemId}`);
  }
  return item;
}

export function useComputers(): Computer[] {
  return useStore(getComputersStore(useApp().storage, useRouterId()));
}

export function useComputer(computerId: string): Computer {
  return useRetainedItem(useComputers(), computerId);
}

export function useSavedCommand({ commands }: Computer, commandId: string): SavedCommand {
  return useRetainedItem(commands, commandId);
}
