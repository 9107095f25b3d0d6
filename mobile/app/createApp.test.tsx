import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { deviceServices } from "@/services/deviceServices";

import { createFakeHttpClient } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { createApp } from "./createApp";

jest.mock("react-native-android-widget", () => ({ getWidgetInfo: async () => [] }));

function changeAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === "change");
  act(() => listeners.forEach(([, listener]) => listener(status)));
}

test("the assembled app refreshes its scores at once on returning to the foreground", async () => {
  jest.useFakeTimers({ now: new Date("2025-03-01T15:00") });
  const fakeApi = createFakeApi({ games: [buildGame({ status: "scheduled" })] });
  const { App } = createApp({ httpClient: createFakeHttpClient(fakeApi), deviceServices });
  render(<App />);
  await screen.findByLabelText("LSU at Texas, TBA");

  changeAppState("background");
  fakeApi.setGames([buildGame()]);
  changeAppState("active");
  expect(await screen.findByLabelText(/^LSU 1, Texas 2/)).toBeOnTheScreen();
});
