import { fireEvent, screen } from "@testing-library/react-native";

import { TeamScreen } from "@/screens/TeamScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame, buildTeam } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildResume } from "../../test/support/rpiFixtures";
import { buildPlayer, buildStanding, CURRENT_SEASON } from "../../test/support/seasonFixtures";

const FINAL = buildGame({ status: "final" });
const SHORTSTOP = buildPlayer({ hasBatted: true, hasPitched: false });

/** LSU wins on the road, one game a day from March 10. */
function buildWins(gameCount, overrides = {}) {
  return Array.from({ length: gameCount }, (_, index) => ({
    ...FINAL,
    id: `win-${index}`,
    date: `2025-03-${10 + index}`,
    awayRuns: 9,
    ...overrides,
  }));
}

function renderTeam(tab, overrides = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /teams/baseball-lsu", {
    team: buildTeam("lsu", "LSU", { pollRank: 2, powerRank: 7 }),
    season: CURRENT_SEASON,
    seasons: [CURRENT_SEASON],
    standing: buildStanding("lsu"),
    conferencePosition: { rank: 3, isTied: false, gamesBack: 1.5 },
    recordDifference: null,
    schedule: [FINAL],
    results: [FINAL],
    roster: [SHORTSTOP],
    rankingHistory: [
      { date: "2025-02-23", pollRank: null, powerRank: 40, rating: 1520 },
      { date: "2025-03-02", pollRank: 2, powerRank: 7, rating: 1580 },
    ],
    ...overrides,
  });
  fakeApi.setResponse("GET /teams/baseball-lsu/resume", buildResume());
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
  const touch = { nativeEvent: { locationX: 50, pageX: 66, pageY: 400 } };
  fireEvent(chart, "responderGrant", touch);
  fireEvent(chart, "responderRelease", touch);
  expect(screen.getAllByText("#40")).toHaveLength(2);
});

it("sums up the latest results", async () => {
  renderTeam("results");
  expect(await screen.findByLabelText("Runs for 1")).toBeOnTheScreen();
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

it("shows the team's name once", async () => {
  renderTeam();
  await screen.findByText("#4 in the RPI");
  expect(screen.getAllByText("LSU")).toHaveLength(1);
});

it("shows the live game above every tab", async () => {
  renderTeam("roster", { schedule: [buildGame({ status: "live" })] });
  expect(await screen.findByText("Live now")).toBeOnTheScreen();
});

it.each(["Home 1-0", "Away 0-1", "Neutral 1-0"])("has the record %s", async (label) => {
  const [first, second] = buildWins(2);
  const schedule = [FINAL, { ...first, hostBatsFirst: true }, { ...second, neutral: true }];
  renderTeam("roster", { schedule });
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it.each(["No. 1 for 1 week", "Best streak: 8 wins"])("has the honour %s", async (label) => {
  const rankingHistory = [{ date: "2025-03-02", pollRank: 1, powerRank: 7, rating: 1580 }];
  renderTeam("roster", { schedule: buildWins(8), rankingHistory });
  expect(await screen.findByText(label)).toBeOnTheScreen();
});

it.each(["3rd in SEC", "1.5 games back"])("says that the team is %s", async (text) => {
  renderTeam();
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("opens the résumé", async () => {
  const { getCurrentRoute } = renderTeam();
  fireEvent.press(await screen.findByText("#4 in the RPI"));
  expect(getCurrentRoute()).toMatchObject({ name: "Resume", params: { teamId: "baseball-lsu" } });
});

it("groups the schedule into series", async () => {
  const series = { startDate: "2025-03-10", gameNumber: 1, gameCount: 3, homeWins: 0, awayWins: 0 };
  renderTeam("schedule", { schedule: [...buildWins(2, { series }), { ...FINAL, series }] });
  expect(await screen.findByText("Won 2–1")).toBeOnTheScreen();
});

it("opens the schedule at the present, with earlier games on request", async () => {
  renderTeam("schedule", { schedule: buildWins(12) });
  const button = await screen.findByRole("button", { name: /Show 7 earlier games/ });
  expect(screen.queryByText(/Mar 10/)).toBeNull();
  fireEvent.press(button);
  expect(screen.getByText(/Mar 10/)).toBeOnTheScreen();
});

it("lists a shortstop who has pitched among the pitchers too", async () => {
  renderTeam("roster", { roster: [{ ...SHORTSTOP, hasPitched: true }] });
  expect(await screen.findByText("Pitchers")).toBeOnTheScreen();
  expect(screen.getAllByText("Al Pérez")).toHaveLength(2);
});
