import { fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { createFakeApi } from "../../../test/support/fakeApi";
import { buildTeamStats } from "../../../test/support/leaderFixtures";
import { TeamStats } from "./TeamStats";

const STATS_BY_NAME = {
  "Jo Abel": { AB: 2, H: 2 },
  "Jo Bart": { AB: 4, H: 1 },
  "Jo Cole": { AB: 0, H: 0, BB: 1 },
  "Jo Dunn": { AB: 0, H: 0 },
};

async function renderStats() {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /teams/baseball-lsu/stats", buildTeamStats(STATS_BY_NAME));
  renderScreen(() => <TeamStats teamId="baseball-lsu" season={2025} />, { fakeApi });
  await screen.findByText("Jo Abel");
}

const listNames = () => screen.getAllByText(/^Jo /).map((element) => element.props.children);

it("lists the batters by at-bats, without one who never came up", async () => {
  await renderStats();
  expect(listNames()).toEqual(["Jo Bart", "Jo Abel", "Jo Cole"]);
});

it("sorts by a heading, then reverses, with an unknown rate last both ways", async () => {
  await renderStats();
  fireEvent.press(screen.getByRole("button", { name: "Sort by AVG" }));
  expect(listNames()).toEqual(["Jo Abel", "Jo Bart", "Jo Cole"]);
  fireEvent.press(screen.getByRole("button", { name: "Sorted by AVG, highest first" }));
  expect(listNames()).toEqual(["Jo Bart", "Jo Abel", "Jo Cole"]);
});

it("explains the heading that is tapped", async () => {
  await renderStats();
  fireEvent.press(screen.getByText("OBP"));
  expect(screen.getByText(/On-base percentage/)).toBeOnTheScreen();
});

it("shows the team's totals", async () => {
  await renderStats();
  expect(screen.getByLabelText(/^AVG .500, AB 6, H 3/)).toBeOnTheScreen();
});

it("has an empty state for a category without lines", async () => {
  await renderStats();
  fireEvent.press(screen.getByRole("tab", { name: "Fielding" }));
  expect(screen.getByText("No fielding stats")).toBeOnTheScreen();
});
