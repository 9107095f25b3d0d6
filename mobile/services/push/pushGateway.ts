import type { AlertMessage } from "@chalkline/core/schemas/alerts";

export type MessageHandler = (message: AlertMessage) => void;

/** Brings the signed-in user's alerts to this device. */
export interface PushGateway {
  /** Starts messages, and resolves to the device's token. */
  register(): Promise<string>;
  /** Calls `handler` once for each new message. Returns the unsubscribe function. */
  onMessage(handler: MessageHandler): () => void;
  /** Stops messages. */
  unregister(): Promise<void>;
}
