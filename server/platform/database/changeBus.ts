import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";

import type { Database } from "./schema";
import type { Topic } from "./topics";

const CHANNEL = "chalkline_changes";
const HEARTBEAT_INTERVAL_MS = 2000;
const RECONNECT_DELAY_MS = 500;

type Listener = (topic: Topic) => void;

/** Tells every server process which topics have changed, through LISTEN and NOTIFY. */
export class ChangeBus {
  /** While false, changes made by other processes go unnoticed, so nothing may be cached. */
  isListening = false;

  private readonly processId = randomUUID();
  private readonly listenersByTopic = new Map<Topic, Set<Listener>>();

  /** Calls `listener` after each change to one of `topics`. Returns the unsubscribe function. */
  subscribe(topics: Topic[], listener: Listener): () => void {
    const subscribedTopics: Topic[] = [...topics, "all"];
    for (const topic of subscribedTopics) {
      const listeners = this.listenersByTopic.get(topic) ?? new Set();
      this.listenersByTopic.set(topic, listeners.add(listener));
    }
    return () => {
      for (const topic of subscribedTopics) {
        const listeners = this.listenersByTopic.get(topic);
        listeners?.delete(listener);
        if (listeners?.size === 0) this.listenersByTopic.delete(topic);
      }
    };
  }

  notifyLocalListeners(topic: Topic): void {
    for (const listener of [...(this.listenersByTopic.get(topic) ?? [])]) listener(topic);
  }

  /** PostgreSQL delivers the notifications when `transaction` commits. */
  async notifyOtherProcesses(transaction: Database, topics: Topic[]): Promise<void> {
    const payloads = topics.map((topic) => `${this.processId}${topic}`);
    await sql`select pg_notify(${CHANNEL}, unnest(${payloads}::text[]))`.execute(transaction);
  }

  /** Receives other processes' changes, reconnecting after failures, until `signal` aborts. */
  async listen(databaseUrl: string, logger: Logger, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      try {
        await this.holdConnection(databaseUrl, signal);
      } catch (error) {
        if (signal.aborted) return;
        logger.warn({ err: error }, "The notification connection failed; reconnecting");
        await sleep(RECONNECT_DELAY_MS);
      }
    }
  }

  private async holdConnection(databaseUrl: string, stopSignal: AbortSignal): Promise<never> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: "chalkline-changes",
      connectionTimeoutMillis: HEARTBEAT_INTERVAL_MS,
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    const failure = new AbortController();
    const signal = AbortSignal.any([stopSignal, failure.signal]);
    client.on("error", (error) => failure.abort(error));
    client.on("notification", ({ payload = "" }) => {
      if (payload.startsWith(this.processId)) return;
      this.notifyLocalListeners(payload.slice(this.processId.length) as Topic);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      this.setListening(true);
      for (;;) {
        await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal });
        await client.query("select 1");
      }
    } finally {
      this.setListening(false);
      await client.end();
    }
  }

  /** Notifications may be lost around a reconnection, so every topic counts as changed. */
  private setListening(isListening: boolean): void {
    if (this.isListening === isListening) return;
    this.isListening = isListening;
    this.notifyLocalListeners("all");
  }
}
