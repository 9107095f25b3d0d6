import { fireEvent, screen } from "@testing-library/react-native";

import { LeadersScreen } from "@/screens/LeadersScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildLeader, buildLeaderSummary } from "../../test/support/leaderFixtures";

function renderLeaders(response = buildLeaderSummary(), params = undefined) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /leaders/summary", response);
  return renderScreen(LeadersScreen, { fakeApi, params });
}

/** Names the leader after the query parameter `name`. */
const echoParameter =
  (name) =>
  ({ query }) =>
    buildLeaderSummary({ "batting.HR": [buildLeader({ name: query[name] ?? "Default" })] });

it("shows the qualifying rule", async () => {
  renderLeaders();
  expect(await screen.findByText(/75% of the team’s games and 2 plate/)).toBeOnTheScreen();
});

it("opens the leader's page", async () => {
  const { getCurrentRoute } = renderLeaders();
  fireEvent.press(await screen.findByText("Al Pérez"));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "player-1" } });
});

it("opens a card's full table", async () => {
  const { getCurrentRoute } = renderLeaders();
  fireEvent.press(await screen.findByRole("button", { name: "Home runs, full table" }));
  expect(getCurrentRoute()).toMatchObject({ name: "LeaderTable", params: { stat: "batting.HR" } });
});

it("shows the leaders of the conference that is picked", async () => {
  renderLeaders(echoParameter("conferenceId"));
  fireEvent.press(await screen.findByRole("button", { name: "Conference" }));
  fireEvent.press(await screen.findByRole("radio", { name: "SEC" }));
  expect(await screen.findByText("baseball-sec")).toBeOnTheScreen();
});

it("shows leaders that it has loaded before while offline", async () => {
  const { fakeApi } = renderLeaders(echoParameter("subject"));
  await screen.findByText("Default");
  fireEvent.press(screen.getByRole("button", { name: "Teams" }));
  await screen.findByText("teams");
  fakeApi.setFailure("network");
  fireEvent.press(screen.getByRole("button", { name: "Players" }));
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText("Default")).toBeOnTheScreen();
});

it("says when pitching stats stop", async () => {
  const summary = buildLeaderSummary();
  const pitching = { teamCount: 2, unrankedTeamCount: 2, stopDate: "2025-04-27" };
  renderLeaders({ ...summary, coverage: { ...summary.coverage, pitching } }, { tab: "pitching" });
  expect(await screen.findByText(/stop on April 27, 2025/)).toBeOnTheScreen();
});

it("has an empty state", async () => {
  renderLeaders(buildLeaderSummary({}));
  expect(await screen.findByText("No leaders yet")).toBeOnTheScreen();
});
