import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../test/native/renderScreen";
import { MoreScreen } from "./MoreScreen";

test.each(["Bracket", "News", "Search", "Settings", "Widget"])("More opens %s", async (name) => {
  const { getCurrentRoute } = renderScreen(MoreScreen);
  fireEvent.press(await screen.findByText(name));
  expect(getCurrentRoute().name).toBe(name);
});

test("More hides Admin from a guest", async () => {
  renderScreen(MoreScreen);
  await screen.findByText("Settings");
  expect(screen.queryByText("Admin")).toBeNull();
});
