import type { AlertMessage } from "@chalkline/core/schemas/alerts";
import { nanoid } from "@reduxjs/toolkit";
import { Platform } from "react-native";

import type { AppStore } from "@/app/store";
import type { MessageHandler, PushGateway } from "@/services/push/pushGateway";
import { watchStore } from "@/services/watchStore";
import { alertsApi, messagesDelivered } from "@/slices/alerts";
import { selectCurrentUser } from "@/slices/session";

const { registerPushDevice, unregisterPushDevice } = alertsApi.endpoints;
const platform = Platform.select({ ios: "ios", android: "android", default: "web" } as const);

/** The kinds that report the state of a game, so that a later one outdates an earlier one. */
const GAME_STATE_KINDS: AlertMessage["kind"][] = ["gameStart", "scoring", "final"];

/** A walk-off run and its final have the same `createdAt`, so neither outdates the other. */
function excludeOutdatedMessages(messages: AlertMessage[]): AlertMessage[] {
  const stateMessages = messages.filter(({ kind }) => GAME_STATE_KINDS.includes(kind));
  const outdatedMessages = stateMessages.filter(({ gameId, createdAt }) =>
    stateMessages.some((other) => other.gameId === gameId && other.createdAt > createdAt),
  );
  return messages.filter((message) => !outdatedMessages.includes(message));
}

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
      for (const message of excludeOutdatedMessages(newMessages)) {
        handlers.forEach((handler) => handler(message));
      }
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
