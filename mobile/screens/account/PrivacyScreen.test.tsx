import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { PrivacyScreen } from "./PrivacyScreen";

test("the page says that contact information and identifiers are linked to the account", async () => {
  renderScreen(PrivacyScreen);
  expect(await screen.findByText("Email address and account ID")).toBeOnTheScreen();
});
