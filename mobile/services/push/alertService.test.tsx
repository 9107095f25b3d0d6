import notifee, { EventType } from "@notifee/react-native";
import { act } from "@testing-library/react-native";
import { Platform } from "react-native";

import { deviceStateChanged } from "@/slices/device";
import { refetchGame } from "@/slices/gameRefresh";
import { gamesApi } from "@/slices/games";
import { accountCleared, signedIn, syncReceived } from "@/slices/session";

import { createLocalPushGateway } from "../../../dev/localPushGateway";
import {
  advanceTime,
  notificationTray,
  runBackgroundRefresh,
  setNotificationPermission,
  startDevice,
} from "../../../test/native/device";
import { createTestStore, renderScreen } from "../../../test/native/renderScreen";
import { buildSyncState, FAN } from "../../../test/native/syncState";
import { buildGame } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";

const MESSAGE = {
  id: 1,
  kind: "scoring",
  title: "LSU 1, Texas 3",
  body: "Texas scored.",
  gameId: "game-1",
  playerId: null,
  createdAt: "2025-03-01T20:10:00.000Z",
};

const EmptyScreen = () => null;

async function startApp({ actions = [signedIn(FAN)], failure = null, services } = {}) {
  const fakeApi = createFakeApi({ games: [buildGame()] });
  fakeApi.setResponse("POST /me/push", null);
  fakeApi.setResponse("DELETE /me/push", null);
  fakeApi.setFailure(failure);
  const store = createTestStore(fakeApi);
  actions.forEach((action) => store.dispatch(action));
  await startDevice(store, services);
  const listPushRequests = () => fakeApi.requests.filter(({ path }) => path === "/me/push");
  return { store, fakeApi, listPushRequests };
}

async function dispatchAndWait(store, action) {
  store.dispatch(action);
  await advanceTime();
}

/** Starts the app on the local gateway, emits `message`, and resolves to its notification. */
async function showMessage(message) {
  const gateway = createLocalPushGateway();
  await startApp({ services: { createPushGateway: () => gateway } });
  gateway.emitMessage(message);
  await advanceTime();
  return notificationTray.get(`alert-${message.id}`);
}

test("signing in posts the device's token to /me/push", async () => {
  const { store, listPushRequests } = await startApp({ actions: [] });
  await dispatchAndWait(store, signedIn(FAN));
  expect(listPushRequests()).toMatchObject([
    { method: "POST", body: { token: expect.any(String), platform: Platform.OS } },
  ]);
});

test("the next account on the device registers again", async () => {
  const { store, listPushRequests } = await startApp();
  await dispatchAndWait(store, accountCleared());
  await dispatchAndWait(store, signedIn({ ...FAN, id: "user-2" }));
  expect(listPushRequests()).toMatchObject([{ method: "POST" }, { method: "POST" }]);
});

test("a failed registration is retried", async () => {
  const { fakeApi, listPushRequests } = await startApp({ failure: 503 });
  fakeApi.setFailure(null);
  await advanceTime(60_000);
  expect(listPushRequests()).toHaveLength(2);
});

test("starting the app asks for no permission", async () => {
  setNotificationPermission(false);
  await startApp();
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test("revoking the permission unregisters the device", async () => {
  const { store, listPushRequests } = await startApp();
  await dispatchAndWait(store, deviceStateChanged({ isForeground: false }));
  setNotificationPermission(false);
  await dispatchAndWait(store, deviceStateChanged({ isForeground: true }));
  expect(listPushRequests()).toMatchObject([{ method: "POST" }, { method: "DELETE" }]);
});

test("Notifee shows a gateway's message", async () => {
  expect(await showMessage(MESSAGE)).toMatchObject({ title: MESSAGE.title, body: MESSAGE.body });
});

test("a message that the server repeats is shown once", async () => {
  const { store } = await startApp();
  await dispatchAndWait(store, syncReceived(buildSyncState({ messages: [MESSAGE] })));
  await dispatchAndWait(
    store,
    syncReceived(buildSyncState({ messages: [MESSAGE, { ...MESSAGE, id: 2 }] })),
  );
  expect(notifee.displayNotification.mock.calls.map(([{ id }]) => id)).toEqual([
    "alert-1",
    "alert-2",
  ]);
});

test("of the messages that waited, each game's latest and the player lines are shown", async () => {
  const { store } = await startApp();
  const messages = [
    { kind: "gameStart" },
    { kind: "scoring", gameId: "game-2" },
    { kind: "scoring" },
    { kind: "final" },
    { kind: "playerLine" },
  ].map((fields, id) => ({ ...MESSAGE, ...fields, id, createdAt: `2025-03-01T20:1${id}:00.000Z` }));
  await dispatchAndWait(store, syncReceived(buildSyncState({ messages })));
  expect([...notificationTray.keys()]).toEqual(["alert-1", "alert-3", "alert-4"]);
});

test("the background refresh shows waiting messages", async () => {
  const { fakeApi } = await startApp();
  fakeApi.setResponse("GET /me/sync", buildSyncState({ messages: [MESSAGE] }));
  await runBackgroundRefresh();
  expect([...notificationTray.keys()]).toEqual(["alert-1"]);
});

test("an app that keeps running in the background polls for messages", async () => {
  const { store, fakeApi } = await startApp();
  const enabledKinds = ["scoring"];
  store.dispatch(syncReceived(buildSyncState({ enabledKinds })));
  store.dispatch(deviceStateChanged({ isForeground: false }));
  fakeApi.setResponse("GET /me/sync", buildSyncState({ enabledKinds, messages: [MESSAGE] }));
  await advanceTime(21_000);
  expect([...notificationTray.keys()]).toEqual(["alert-1"]);
});

test("with every toggle off, an app in the background does not poll", async () => {
  const { store, fakeApi } = await startApp();
  store.dispatch(deviceStateChanged({ isForeground: false }));
  await advanceTime(60_000);
  expect(fakeApi.requests.map(({ path }) => path)).not.toContain("/me/sync");
});

test.each([
  ["Game", { gameId: "game-1" }],
  ["Player", { playerId: "7" }],
])("a tap opens the message's %s screen", async (name, params) => {
  const notification = await showMessage({ ...MESSAGE, gameId: null, ...params });
  const { getCurrentRoute } = renderScreen(EmptyScreen);
  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await act(async () => handleEvent({ type: EventType.PRESS, detail: { notification } }));
  expect(getCurrentRoute()).toMatchObject({ name, params });
});

test("a tap that starts the app opens the game once the navigator mounts", async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: { data: { gameId: "game-1" } },
  });
  await startApp();
  const { getCurrentRoute } = renderScreen(EmptyScreen);
  await advanceTime();
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});

test("news of a run refetches the open game although every toggle is off", async () => {
  const { store, fakeApi } = await startApp();
  await store.dispatch(refetchGame("game-1"));
  const game = buildGame({ homeRuns: 3 });
  fakeApi.setGames([game]);
  await dispatchAndWait(store, syncReceived(buildSyncState({ followedGames: [game] })));
  expect(gamesApi.endpoints.getGame.select("game-1")(store.getState()).data.game.homeRuns).toBe(3);
});
