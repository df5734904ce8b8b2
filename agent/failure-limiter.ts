const MAX_FAILURE_COUNT = 5;
const BLOCK_DURATION_MS = 60_000;

/** Blocks an address after five failed attempts, until a minute has passed since the last one. */
export class FailureLimiter {
  private readonly failuresByAddress = new Map<string, { count: number; expiresAt: number }>();

  isBlocked(address: string, nowMs: number): boolean {
    return this.countFailures(address, nowMs) >= MAX_FAILURE_COUNT;
  }

  recordFailure(address: string, nowMs: number): void {
    this.failuresByAddress.set(address, {
      count: this.countFailures(address, nowMs) + 1,
      expiresAt: nowMs + BLOCK_DURATION_MS,
    });
  }

  private countFailures(address: string, nowMs: number): number {
    this.removeExpiredEntries(nowMs);
    return this.failuresByAddress.get(address)?.count ?? 0;
  }

  private removeExpiredEntries(nowMs: number): void {
    for (const [address, { expiresAt }] of this.failuresByAddress) {
      if (expiresAt <= nowMs) {
        this.failuresByAddress.delete(address);
      }
    }
  }
}
