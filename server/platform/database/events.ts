import type { WriteTransaction } from "./transaction";

/**
 * Maps each event's name to its payload. A feature adds the events that it emits in its
 * `events.ts`, by declaration merging. Events are how a layer reaches the layers above it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Features add the members.
export interface Events {}

/** Runs inside the transaction that emits the event, so that its writes commit with it. */
export type EventHandler<Name extends keyof Events> = (
  transaction: WriteTransaction,
  payload: Events[Name],
) => Promise<void>;

export type EventHandlers = { [Name in keyof Events]?: EventHandler<Name> };
