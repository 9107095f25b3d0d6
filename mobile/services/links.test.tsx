import { screen } from "@testing-library/react-native";

import { advanceTime } from "../../test/native/device";
import { renderScreen } from "../../test/native/renderScreen";
import { buildGameUrl, openLinkTarget } from "./links";

const EmptyScreen = () => null;

test("a tap after Android has destroyed the activity opens the game in the next one", async () => {
  renderScreen(EmptyScreen);
  // The widget's first use of the module comes after the first navigator has mounted.
  buildGameUrl("game-1");
  screen.unmount();

  openLinkTarget({ gameId: "game-1" });
  const { getCurrentRoute } = renderScreen(EmptyScreen);
  await advanceTime();
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});
