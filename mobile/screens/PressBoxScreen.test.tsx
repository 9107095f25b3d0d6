import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../test/native/renderScreen";
import { PressBoxScreen } from "./PressBoxScreen";

test("a phone is told which browsers can watch a file", async () => {
  renderScreen(PressBoxScreen);
  expect(await screen.findByText(/Google Chrome and Microsoft Edge/)).toBeOnTheScreen();
});
