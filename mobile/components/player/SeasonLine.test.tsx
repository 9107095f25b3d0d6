import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";
import { screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { SeasonLine } from "./SeasonLine";

test("a figure that covers only some games is starred, with their number", async () => {
  const appearances = [{ outs: 21, ER: 2 }, {}].map((stats) => ({
    type: "pitch",
    starter: true,
    stats,
  }));
  const stats = { teamId: "softball-texas", ...calculateSeasonLines(appearances, "softball") };
  renderScreen(() => <SeasonLine stats={stats} category="pitching" />);
  expect(await screen.findByLabelText("ERA 2.00*")).toBeOnTheScreen();
  expect(screen.getByText(/ERA, IP, ER: 1 of 2 games/)).toBeOnTheScreen();
});
