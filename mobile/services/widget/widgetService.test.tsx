import { getStateFromPath } from "@react-navigation/native";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import {
  advanceTime,
  getAndroidWidgetTrees,
  runBackgroundRefresh,
  startDevice,
} from "../../../test/native/device";
import { widgetKit } from "../../../test/native/expoWidgets";
import { createTestStore } from "../../../test/native/renderScreen";
import { buildSyncState, FAN } from "../../../test/native/syncState";
import { evaluateLayout, listPropValues, renderTree } from "../../../test/native/widgetTrees";
import { buildGame, buildTeam, buildTeamDirectory } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";

import { linking } from "@/app/linking";
import { THEMES } from "@/constants/theme";
import { refetchGame } from "@/slices/gameRefresh";
import { signedIn, syncReceived } from "@/slices/session";
import { applySession } from "@/slices/sessionActions";

const DUKE_GAME = {
  id: "duke",
  awayId: "baseball-clemson",
  homeId: "baseball-duke",
  status: "final",
};

/** The view tree of the medium widget on the platform under test. */
function getWidgetTree(colorScheme = "light") {
  if (Platform.OS === "android") return getAndroidWidgetTrees()[colorScheme];
  const environment = {
    widgetFamily: "systemMedium",
    widgetRenderingMode: "fullColor",
    colorScheme,
  };
  return renderTree(evaluateLayout("ScoresWidget", widgetKit.widgetProps, environment));
}

function listTexts() {
  return listPropValues(getWidgetTree(), "text");
}

function listGameUrls() {
  if (Platform.OS === "ios") return listPropValues(getWidgetTree(), "destination");
  return listPropValues(getWidgetTree(), "clickActionData").flatMap(({ uri }) => uri ?? []);
}

async function startWidget(fakeApi = createFakeApi({ games: [buildGame()] })) {
  const store = createTestStore(fakeApi);
  await startDevice(store);
  return { store, fakeApi };
}

function createApiWithLogo() {
  const fakeApi = createFakeApi({ games: [buildGame()] });
  fakeApi.setResponse("GET /teams", {
    ...buildTeamDirectory(),
    teams: [buildTeam("texas", "Texas", { logoUrl: "/logos/texas" })],
  });
  return fakeApi;
}

test("shows the update time, marks, names, scores and status", async () => {
  await startWidget();
  expect(listTexts().join(" | ")).toBe(
    "Chalkline | As of Mar 1, 2:30 PM | LSU | LSU | 1 | TEX | Texas | 2 | Top 5th | 2 outs",
  );
});

test("shows at most four games", async () => {
  await startWidget(createFakeApi({ games: [..."abcde"].map((id) => buildGame({ id })) }));
  expect(listGameUrls()).toHaveLength(4);
});

test("a game links to its Game screen", async () => {
  await startWidget();
  const { routes } = getStateFromPath(
    listGameUrls()[0].replace("chalkline://", ""),
    linking.config,
  );
  expect(routes).toMatchObject([{ name: "Tabs" }, { name: "Game", params: { gameId: "game-1" } }]);
});

test("has an empty state", async () => {
  await startWidget(createFakeApi());
  expect(listTexts()).toContain("No games scheduled");
});

test.each(["light", "dark"])("uses the %s theme in that system appearance", async (colorScheme) => {
  await startWidget();
  expect(JSON.stringify(getWidgetTree(colorScheme))).toContain(THEMES[colorScheme].colors.inset);
});

test("moves a team's game first when the user follows it", async () => {
  const { store } = await startWidget(
    createFakeApi({ games: [buildGame(), buildGame(DUKE_GAME)] }),
  );
  store.dispatch(syncReceived(buildSyncState({ teamIds: ["baseball-duke"] })));
  await advanceTime();
  expect(listGameUrls()[0]).toBe("chalkline://app/games/duke");
});

test("redraws when a screen loads a newer score", async () => {
  const { store, fakeApi } = await startWidget();
  fakeApi.setGames([buildGame({ homeRuns: 7 })]);
  await store.dispatch(refetchGame("game-1"));
  await advanceTime();
  expect(listTexts()).toContain("7");
});

test("the background refresh draws the current score before it finishes", async () => {
  const { fakeApi } = await startWidget();
  await advanceTime(15 * 60_000);
  fakeApi.setGames([buildGame({ homeRuns: 7 })]);
  await runBackgroundRefresh();
  expect(listTexts()).toEqual(expect.arrayContaining(["7", "As of Mar 1, 2:45 PM"]));
});

test("a failed refresh keeps the last scores and their time", async () => {
  const { fakeApi } = await startWidget();
  await advanceTime(15 * 60_000);
  fakeApi.setFailure("network");
  await runBackgroundRefresh();
  expect(listTexts()).toEqual(expect.arrayContaining(["Texas", "As of Mar 1, 2:30 PM"]));
});

test("a sign-out without a connection removes the account's games", async () => {
  const { store, fakeApi } = await startWidget();
  store.dispatch(signedIn(FAN));
  await advanceTime();
  fakeApi.setFailure("network");
  store.dispatch(applySession(null));
  await advanceTime();
  expect(listGameUrls()).toEqual([]);
});

test("a sign-out reloads the games for a guest", async () => {
  const { store, fakeApi } = await startWidget();
  store.dispatch(signedIn(FAN));
  await advanceTime();
  fakeApi.setGames([buildGame({ homeRuns: 7 })]);
  store.dispatch(applySession(null));
  await advanceTime();
  expect(listTexts()).toContain("7");
});

test("draws a logo from a downloaded file", async () => {
  const download = jest.spyOn(File, "downloadFileAsync").mockResolvedValue();
  await startWidget(createApiWithLogo());
  const [url, file] = download.mock.lastCall;
  expect(url).toBe("http://chalkline.test/logos/texas?size=small");
  expect(JSON.stringify(getWidgetTree())).toContain(file.uri);
});

test("draws the roundel when the logo cannot be downloaded", async () => {
  jest.spyOn(File, "downloadFileAsync").mockRejectedValue(new Error("Status 404"));
  await startWidget(createApiWithLogo());
  expect(listTexts()).toContain("TEX");
});
