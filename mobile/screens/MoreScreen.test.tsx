import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { MoreScreen } from "./MoreScreen";

jest.useFakeTimers();

test.each([
  ["Leaders", "Leaders"],
  ["RPI", "Rpi"],
  ["Tournament", "Bracket"],
  ["News", "News"],
  ["Bracket", "Bracket"],
  ["Search", "Search"],
  ["Settings", "Settings"],
  ["Widget", "Widget"],
  ["Press box", "PressBox"],
])("More opens %s", async (label, routeName) => {
  const { getCurrentRoute } = renderScreen(MoreScreen);
  fireEvent.press(await screen.findByText(label));
  expect(getCurrentRoute().name).toBe(routeName);
});

test("the Tournament tile names the champion", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /tournament/summary", {
    season: 2025,
    stage: "world_series",
    firstDate: "2025-05-30",
    lastDate: "2025-06-22",
    liveGameCount: 0,
    championId: "baseball-lsu",
  });
  renderScreen(MoreScreen, { fakeApi });
  expect(await screen.findByText(/LSU/)).toBeOnTheScreen();
});

test("More hides Admin from a guest", async () => {
  renderScreen(MoreScreen);
  await screen.findByText("Settings");
  expect(screen.queryByText("Admin")).toBeNull();
});
