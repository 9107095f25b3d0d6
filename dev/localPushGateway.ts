import type { AlertMessage } from "@chalkline/core/schemas/alerts";

import type { MessageHandler, PushGateway } from "@/services/push/pushGateway";

const LOCAL_PUSH_TOKEN = "local-push-token";

interface LocalPushGateway extends PushGateway {
  /** Delivers `message` to the handlers, if the gateway is registered. */
  emitMessage: MessageHandler;
}

/** A gateway with a fixed token, whose messages a test emits. It also relays those of `upstream`. */
export function createLocalPushGateway(upstream?: PushGateway): LocalPushGateway {
  const handlers = new Set<MessageHandler>();
  let isRegistered = false;

  function emitMessage(message: AlertMessage): void {
    if (isRegistered) handlers.forEach((handler) => handler(message));
  }

  upstream?.onMessage(emitMessage);
  return {
    emitMessage,
    async register() {
      await upstream?.register();
      isRegistered = true;
      return LOCAL_PUSH_TOKEN;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      isRegistered = false;
      await upstream?.unregister();
    },
  };
}
