import type { FastifyRequest } from "fastify";
import PQueue from "p-queue";

import { KeyedQueues } from "../keyedQueues";
import { createOverloadError } from "./errors";

/** The slots leave most of the connection pool and of the processors to scores and feeds. */
export const DEFAULT_LIMITS = {
  slotCount: 4,
  slotsPerFlow: 2,
  maxWaitingCount: 5000,
  maxWaitingPerFlow: 500,
};
/** A slower request is waiting for mail, a lock or its client, so it gives up its slot. */
const SLOT_TIMEOUT_MS = 200;
export const MAX_WAIT_MS = 10_000;

type ReleaseFunction = () => void;

/**
 * Bounds the requests that do work at once. A flow is one address's requests to one route. Flows
 * take turns, so a flood delays only its own flow, whose excess is rejected with a 503.
 */
export class AdmissionQueue {
  private readonly flows: KeyedQueues;
  private readonly slots: PQueue;
  private waitingCount = 0;

  constructor(private readonly limits = DEFAULT_LIMITS) {
    this.flows = new KeyedQueues(limits.slotsPerFlow);
    this.slots = new PQueue({ concurrency: limits.slotCount });
  }

  /** Resolves when `request` may start. The caller releases the slot when its work is done. */
  acquireSlot(request: FastifyRequest): Promise<ReleaseFunction> {
    const flowKey = `${request.ip} ${request.routeOptions.url}`;
    if (
      this.waitingCount >= this.limits.maxWaitingCount ||
      this.flows.countWaitingTasks(flowKey) >= this.limits.maxWaitingPerFlow
    ) {
      return Promise.reject(createOverloadError());
    }

    this.waitingCount++;
    const deadline = performance.now() + MAX_WAIT_MS;
    return new Promise((admit, reject) => {
      const takeTurn = async () => {
        this.waitingCount--;
        if (performance.now() > deadline || request.socket.destroyed) reject(createOverloadError());
        else await occupySlot(admit);
      };
      void this.flows.runTask(flowKey, () => this.slots.add(takeTurn));
    });
  }
}

/** Resolves when the function passed to `admit` is called, or when the slot times out. */
function occupySlot(admit: (release: ReleaseFunction) => void): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, SLOT_TIMEOUT_MS);
    admit(() => {
      clearTimeout(timer);
      // Other sockets are read before the next request starts, even if this one needed no I/O.
      setImmediate(resolve);
    });
  });
}
