import { fireEvent, screen } from "@testing-library/react-native";

import { TeamScreen } from "@/screens/TeamScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame, buildTeam } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildPlayer, buildStanding, CURRENT_SEASON } from "../../test/support/seasonFixtures";

const FINAL = buildGame({ status: "final" });

function renderTeam(tab, overrides = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /teams/baseball-lsu", {
    team: buildTeam("lsu", "LSU", { pollRank: 2, powerRank: 7 }),
    season: CURRENT_SEASON,
    seasons: [CURRENT_SEASON],
    standing: buildStanding("lsu"),
    recordDifference: null,
    schedule: [FINAL],
    results: [FINAL],
    roster: [buildPlayer()],
    rankingHistory: [
      { date: "2025-02-23", pollRank: null, powerRank: 40, rating: 1520 },
      { date: "2025-03-02", pollRank: 2, powerRank: 7, rating: 1580 },
    ],
    ...overrides,
  });
  return renderScreen(TeamScreen, { fakeApi, params: { teamId: "baseball-lsu", tab } });
}

it.each(["Record 10-2", "Conf 5-1", "Poll #2", "Power #7", "Follow LSU"])(
  "has %s in the header",
  async (label) => {
    renderTeam();
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  },
);

it("opens a game from the schedule", async () => {
  const { getCurrentRoute } = renderTeam();
  fireEvent.press(await screen.findByText("at Texas"));
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});

it("opens a player from the roster", async () => {
  const { getCurrentRoute } = renderTeam();
  fireEvent.press(await screen.findByRole("tab", { name: "Roster" }));
  fireEvent.press(screen.getByText("Al Pérez"));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "player-1" } });
});

it("reads out the week that is touched on the chart", async () => {
  renderTeam("rankings");
  const chart = await screen.findByLabelText(/^Chart of the weekly ranks/);
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 320 } } });
  expect(screen.getAllByText("#40")).toHaveLength(1);
  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 50 } });
  expect(screen.getAllByText("#40")).toHaveLength(2);
});

it("sums up the latest results", async () => {
  renderTeam("results");
  expect(await screen.findByLabelText("Last 1 0-1")).toBeOnTheScreen();
});

it.each([
  ["schedule", "No games scheduled"],
  ["roster", "No roster yet"],
  ["rankings", "No rankings yet"],
  ["results", "No results yet"],
])("has an empty state for %s", async (tab, title) => {
  renderTeam(tab, { schedule: [], results: [], roster: [], rankingHistory: [] });
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it.each([
  ["Conference", { conferenceGame: true }],
  ["Super regional", { stage: "super_regional", postseason: true }],
  ["vs Texas", { hostBatsFirst: true }],
  [
    "at #1 Texas",
    {
      pregame: {
        homeRecord: [9, 0, 0],
        awayRecord: [5, 4, 0],
        homeRank: 1,
        awayRank: null,
        homeWinProbability: 0.7,
      },
    },
  ],
])("shows %s on a schedule row", async (text, fields) => {
  renderTeam("schedule", { schedule: [{ ...FINAL, ...fields }] });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("says so when the NCAA's record differs from the listed games", async () => {
  const recordDifference = {
    teamId: "baseball-lsu",
    throughDate: "2025-03-09",
    official: { wins: 10, losses: 2, ties: 0 },
    counted: { wins: 9, losses: 2, ties: 0 },
  };
  renderTeam("schedule", { recordDifference });
  expect(await screen.findByText(/NCAA’s 10-2 through Mar 9.* add up to 9-2/)).toBeOnTheScreen();
});
