/** Delivers live activity updates to iPhones. */
export interface PushSender {
  close(): void;
}
