import { nanoid } from "@reduxjs/toolkit";
import { Platform } from "react-native";

import type { AppStore } from "@/app/store";
import type { MessageHandler, PushGateway } from "@/services/push/pushGateway";
import { watchStore } from "@/services/watchStore";
import { alertsApi, messagesDelivered } from "@/slices/alerts";
import { selectCurrentUser } from "@/slices/session";

const { registerPushDevice, unregisterPushDevice } = alertsApi.endpoints;
const platform = Platform.select({ ios: "ios", android: "android", default: "web" } as const);

/** Messages reach `store` from Chalkline's server, by the long poll or a background refresh. */
export function createServerPushGateway(store: AppStore): PushGateway {
  const handlers = new Set<MessageHandler>();

  watchStore(
    store,
    (state) => state.alerts.messages,
    (messages) => {
      const { deliveredIds } = store.getState().alerts;
      const newMessages = messages.filter(({ id }) => !deliveredIds.includes(id));
      store.dispatch(messagesDelivered(newMessages.map(({ id }) => id)));
      for (const message of newMessages) handlers.forEach((handler) => handler(message));
    },
  );

  return {
    async register() {
      // The token only names the device. The session's bearer token authorizes delivery.
      const token = nanoid();
      await store.dispatch(registerPushDevice.initiate({ token, platform })).unwrap();
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      // At sign-out, the server deletes the token together with the session.
      if (selectCurrentUser(store.getState()) === null) return;
      await store.dispatch(unregisterPushDevice.initiate()).unwrap();
    },
  };
}
