import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { Appearance, AppState, Linking } from "react-native";

import { deviceServices } from "@/services/deviceServices";
import { themeSelected } from "@/slices/preferences";

import { createFakeHttpClient } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { createApp } from "./createApp";
import { navigationRef } from "./navigationRef";

jest.mock("react-native-android-widget", () => ({ getWidgetInfo: async () => [] }));

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.setSystemTime(new Date("2025-03-01T15:00"));

// A process has one app. Android mounts it again for each new activity, as each test does.
const fakeApi = createFakeApi({ games: [buildGame({ status: "scheduled" })] });
const { App, storeReady } = createApp({
  httpClient: createFakeHttpClient(fakeApi),
  deviceServices,
});

async function renderApp() {
  render(<App />);
  await screen.findByTestId("game-card");
}

async function changeAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

test("the splash screen hides once the app has drawn", async () => {
  await renderApp();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test("returning to the foreground refreshes the scores at once", async () => {
  await renderApp();
  await changeAppState("background");
  fakeApi.setGames([buildGame({ homeRuns: 9 })]);
  await changeAppState("active");
  expect(await screen.findByLabelText(/^LSU 1, Texas 9/)).toBeOnTheScreen();
});

test("returning to the foreground reads the network state again", async () => {
  await renderApp();
  await changeAppState("background");
  NetInfo.refresh.mockClear();
  await changeAppState("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("a link that starts the app opens its screen above the scores", async () => {
  Linking.getInitialURL.mockResolvedValueOnce("chalkline://app/games/game-1");
  render(<App />);
  await screen.findByLabelText("Game details");
  expect(navigationRef.getRootState().routes).toMatchObject([{ name: "Tabs" }, { name: "Game" }]);
});

test.each([
  ["dark", "dark"],
  ["cream", "light"],
  ["system", "unspecified"],
])("the %s theme sets the system's controls to %s", async (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await renderApp();
  await act(async () => (await storeReady).dispatch(themeSelected(theme)));
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
