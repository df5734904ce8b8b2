const cleanups: (() => unknown)[] = [];

/** Registers work for the end of the current test or benchmark. The latest runs first. */
export function addCleanup(cleanup: () => unknown): void {
  cleanups.unshift(cleanup);
}

export async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
}
