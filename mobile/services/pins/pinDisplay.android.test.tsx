import notifee, { EventType } from "@notifee/react-native";
import { act, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";

import { deviceStateChanged } from "@/slices/device";
import { gamePinned, gameUnpinned } from "@/slices/pins";

import {
  advanceTime,
  emitBackgroundEvent,
  notificationTray,
  setNotificationPermission,
  startDevice,
} from "../../../test/native/device";
import { pollChangedGame, pressButton, renderPinButton } from "../../../test/native/pins";
import { createTestStore } from "../../../test/native/renderScreen";
import { buildGame, buildTeam } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";

const MINUTE_MS = 60_000;
const TEAMS = { away: buildTeam("lsu", "LSU"), home: buildTeam("texas-am", "Texas A&M") };

async function startPin() {
  const app = await renderPinButton();
  await pressButton("Pin this game");
  notifee.stopForegroundService.mockClear();
  return app;
}

/** Starts the app with `games` pinned in its stored state. */
async function restartWithPins(games, { isForeground = true, teams = TEAMS } = {}) {
  const store = createTestStore(createFakeApi({ games }));
  store.dispatch(deviceStateChanged({ isForeground }));
  for (const game of games) store.dispatch(gamePinned({ game, teams, fetchedAt: 0 }));
  await startDevice(store);
  return store;
}

function listNotifications() {
  return [...notificationTray.values()];
}

let downloadFile;

beforeEach(() => {
  downloadFile = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
});

// A start with no pins stops the previous test's foreground service.
beforeEach(() => startDevice(createTestStore()));

test("the button shows the game in an ongoing notification of a foreground service", async () => {
  await startPin();
  expect(listNotifications()).toMatchObject([
    {
      title: "LSU 1, Texas 2",
      body: "Top 5th · 1-2 · 2 outs · Runner on second",
      android: { ongoing: true, asForegroundService: true, onlyAlertOnce: true },
    },
  ]);
});

test("the notification's icon is the downloaded picture of both teams' logos", async () => {
  const home = buildTeam("rice", "Rice", { logoUrl: "/logos/rice.png" });
  await restartWithPins([buildGame()], { teams: { ...TEAMS, home } });
  const [url, file] = downloadFile.mock.lastCall;
  expect(url).toBe("http://chalkline.test/matchups/baseball-lsu/baseball-rice.png?logos=1");
  expect(listNotifications()[0].android.largeIcon).toBe(file.uri);
});

test("the service starts while the logos are still downloading", async () => {
  downloadFile.mockReturnValue(new Promise(() => {}));
  await restartWithPins([buildGame()], { teams: { ...TEAMS, home: buildTeam("duke", "Duke") } });
  const notifications = listNotifications();
  await advanceTime(15_000);
  expect(notifications).toMatchObject([{ android: { asForegroundService: true } }]);
});

test("a failed download of the logos is repeated at the next poll", async () => {
  downloadFile.mockRejectedValue(new Error("Status 503"));
  await restartWithPins([buildGame()], { teams: { ...TEAMS, home: buildTeam("navy", "Navy") } });
  expect(listNotifications()[0].android.largeIcon).toBeUndefined();
  downloadFile.mockResolvedValue();
  await advanceTime(MINUTE_MS);
  expect(listNotifications()[0].android.largeIcon).toContain("baseball-navy");
});

test("with notifications off, the button shows a hint and pins nothing", async () => {
  setNotificationPermission(false);
  await startPin();
  expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  expect(listNotifications()).toEqual([]);
});

test("the notification stays current while the app is in the background", async () => {
  const { store, fakeApi } = await startPin();
  act(() => void store.dispatch(deviceStateChanged({ isForeground: false })));
  await advanceTime();
  await pollChangedGame(fakeApi, { homeRuns: 3 });
  expect(listNotifications()).toMatchObject([
    { title: "LSU 1, Texas 3", android: { asForegroundService: true } },
  ]);
});

test("the notification says when it was last updated while the server is unreachable", async () => {
  const { fakeApi } = await startPin();
  fakeApi.setFailure("network");
  await advanceTime(3 * MINUTE_MS);
  expect(listNotifications()).toMatchObject([{ body: "Top 5th · Last updated 2:30 PM" }]);
});

test.each(["final", "postponed", "cancelled"])(
  "a %s game leaves a result for 15 minutes",
  async (status) => {
    const { fakeApi } = await startPin();
    await pollChangedGame(fakeApi, { status });
    expect(listNotifications()).toMatchObject([{ android: { ongoing: false } }]);
    expect(Math.round(listNotifications()[0].android.timeoutAfter / MINUTE_MS)).toBe(15);
  },
);

test("unpinning the last game stops the service and finishes its task", async () => {
  await startPin();
  const [runServiceTask] = notifee.registerForegroundService.mock.lastCall;
  const serviceTask = runServiceTask();
  await pressButton(/Unpin this game/);
  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  await expect(serviceTask).resolves.toBeUndefined();
});

test.each(["ACTION_PRESS", "DISMISSED"])("the event %s unpins the game", async (eventName) => {
  await startPin();
  const [notification] = listNotifications();
  await emitBackgroundEvent({ type: EventType[eventName], detail: { notification } });
  expect(listNotifications()).toEqual([]);
});

test("a tap on the notification opens the game", async () => {
  const { getCurrentRoute } = await startPin();
  const [notification] = listNotifications();
  await emitBackgroundEvent({ type: EventType.PRESS, detail: { notification } });
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});

test("the service passes to the next pin when the first is removed", async () => {
  const store = await restartWithPins([buildGame({ id: "a" }), buildGame({ id: "b" })]);
  store.dispatch(gameUnpinned("a"));
  await advanceTime();
  expect(listNotifications()).toMatchObject([
    { data: { gameId: "b" }, android: { asForegroundService: true } },
  ]);
});

test("a restart in the background recovers the pin without starting a service", async () => {
  await restartWithPins([buildGame()], { isForeground: false });
  expect(listNotifications()).toMatchObject([{ android: { asForegroundService: false } }]);
});

test("the service stops before Android's limit of 6 hours in the background", async () => {
  const store = await restartWithPins([buildGame()]);
  store.dispatch(deviceStateChanged({ isForeground: false }));
  jest.setSystemTime(Date.now() + 345 * MINUTE_MS);
  await advanceTime(MINUTE_MS);
  expect(listNotifications()).toMatchObject([{ android: { asForegroundService: false } }]);
});

test("team names are escaped for Notifee's HTML parser", async () => {
  await restartWithPins([buildGame()]);
  expect(listNotifications()).toMatchObject([{ title: "LSU 1, Texas A&amp;M 2" }]);
});

test("the pin of a game that the server no longer has is removed", async () => {
  const { fakeApi } = await startPin();
  fakeApi.setGames([]);
  await advanceTime(MINUTE_MS);
  expect(listNotifications()).toEqual([]);
});
