import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { AdminNewGameScreen } from "./AdminNewGameScreen";

// The package looks up its Android modules on import.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
}));

const MATCHUP = { date: "2025-03-01", homeId: "baseball-texas", awayId: "baseball-lsu" };

test("sends the prefilled matchup, and shows why it is rejected", async () => {
  const { listWrites } = renderAdminScreen(
    AdminNewGameScreen,
    { "POST /admin/games": buildErrorReply(409, "That game exists.") },
    { params: { sport: "baseball", ...MATCHUP } },
  );
  fireEvent.changeText(await screen.findByLabelText("Visitor score"), "2");
  fireEvent.changeText(screen.getByLabelText("Home score"), "5");
  fireEvent.press(screen.getByText("Add game"));
  await screen.findByText("That game exists.");
  expect(listWrites()).toMatchObject([
    { body: { ...MATCHUP, status: "final", awayRuns: 2, homeRuns: 5 } },
  ]);
});

test("sends nothing without two teams", async () => {
  const { listWrites } = renderAdminScreen(AdminNewGameScreen, {});
  fireEvent.press(await screen.findByText("Add game"));
  await screen.findByText("Choose two teams.");
  expect(listWrites()).toEqual([]);
});
