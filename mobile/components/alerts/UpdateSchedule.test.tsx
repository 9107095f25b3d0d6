import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { SettingsScreen } from "@/screens/account/SettingsScreen";

import { renderScreen } from "../../../test/native/renderScreen";

test("Settings names the system's limit on background updates, for alerts and the widget", async () => {
  renderScreen(SettingsScreen);
  const limit = Platform.select({
    ios: /while your iPhone is idle/,
    android: /every 15 minutes at best/,
  });
  expect(await screen.findAllByText(limit)).toHaveLength(2);
});
