import { MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import { getBackoffMs } from "./cadence";

/** This many consecutive failures open the circuit. */
const OUTAGE_FAILURE_COUNT = 10;

/** Limits one group of reads while it is down: one read at a time probes it, after a growing pause. */
export class CircuitBreaker {
  private runningCount = 0;
  private consecutiveFailureCount = 0;
  private nextProbeTime = 0;

  canStart(time: number): boolean {
    if (this.consecutiveFailureCount < OUTAGE_FAILURE_COUNT) return true;
    return this.runningCount === 0 && time >= this.nextProbeTime;
  }

  recordStart(): void {
    this.runningCount++;
  }

  recordSuccess(): void {
    this.runningCount--;
    this.consecutiveFailureCount = 0;
  }

  recordFailure(time: number): void {
    this.runningCount--;
    this.consecutiveFailureCount++;
    const probeCount = this.consecutiveFailureCount - OUTAGE_FAILURE_COUNT + 1;
    this.nextProbeTime = time + getBackoffMs(probeCount, SECOND_MS, MINUTE_MS);
  }
}
