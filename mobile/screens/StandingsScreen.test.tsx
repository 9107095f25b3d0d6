import { act, fireEvent, screen } from "@testing-library/react-native";

import { StandingsScreen } from "@/screens/StandingsScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildStanding, CURRENT_SEASON } from "../../test/support/seasonFixtures";

const NO_CONFERENCE_GAMES = { confWins: 0, confLosses: 0, confPct: 0 };

function renderStandings(params, weekGames = []) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /standings", ({ query }) => ({
    season: Number(query.season ?? CURRENT_SEASON),
    standings: [
      buildStanding("lsu", { wins: query.season ? 40 : 10 }),
      buildStanding("texas", { ...NO_CONFERENCE_GAMES, ties: 1, streak: "T1" }),
      buildStanding("duke", { ...NO_CONFERENCE_GAMES, conferenceId: null }),
    ],
  }));
  const series = {
    teamId: "baseball-lsu",
    opponentId: "baseball-texas",
    wins: 0,
    losses: 1,
    ties: 0,
  };
  fakeApi.setResponse("GET /teams/baseball-lsu/head-to-head", {
    season: CURRENT_SEASON,
    headToHead: [
      {
        ...series,
        games: [
          buildGame({ status: "final", conferenceGame: true }),
          buildGame({ id: "game-2", status: "final", awayRuns: 7, stage: "conference_tournament" }),
        ],
      },
    ],
  });
  fakeApi.setResponse("GET /standings/series", ({ query }) => ({
    weekStart: query.date,
    games: weekGames,
  }));
  return renderScreen(StandingsScreen, { fakeApi, params });
}

it.each([
  "LSU, conference 5-1, percentage .833, overall 10-2, streak W3",
  "Texas, conference 0-0, percentage .000, overall 10-2-1, streak T1, 2 games back",
])("lists %s", async (name) => {
  renderStandings();
  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

it("lists teams without a conference under Independents", async () => {
  renderStandings();
  fireEvent.press(await screen.findByRole("button", { name: "Independents" }));
  expect(screen.getByText("Duke")).toBeOnTheScreen();
  expect(screen.queryByText("Texas")).toBeNull();
});

it("selects the sport and conference that a link names", async () => {
  const { store } = renderStandings({ conferenceId: "softball-acc" });
  await screen.findByText("Tap a team for head-to-head");
  expect(store.getState()).toMatchObject({
    preferences: { sport: "softball" },
    browsing: { standingsConferenceIds: { softball: "softball-acc" } },
  });
});

it("opens a game from the head-to-head sheet", async () => {
  const { getCurrentRoute } = renderStandings();
  fireEvent.press(await screen.findByRole("button", { name: /^LSU/ }));
  fireEvent.press(await screen.findByText("L 1–2"));
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
});

it("lists a tournament meeting apart from the conference games", async () => {
  renderStandings();
  fireEvent.press(await screen.findByRole("button", { name: /^LSU/ }));
  expect(await screen.findByText("Conference tournament")).toBeOnTheScreen();
});

it("returns from a past season by the season picker", async () => {
  renderStandings({ season: 2020 });
  await screen.findByRole("button", { name: /^LSU.*overall 40-2/ });
  fireEvent.press(screen.getByLabelText("Season 2020"));
  fireEvent.press(await screen.findByText(String(CURRENT_SEASON)));
  expect(await screen.findByRole("button", { name: /^LSU.*overall 10-2/ })).toBeOnTheScreen();
});

it("lists the week's series from the side of the higher team", async () => {
  const series = { startDate: "2025-03-01", gameNumber: 1, gameCount: 3, homeWins: 0, awayWins: 0 };
  renderStandings({}, [buildGame({ status: "final", series })]);
  expect(await screen.findByText("This week’s series")).toBeOnTheScreen();
  expect(screen.getByText("Trails 0–1")).toBeOnTheScreen();
});

describe("the table beside a live series", () => {
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  /** Resolves to the number of standings requests in the two minutes in which `changes` arrive. */
  async function countRequestsAfter(changes) {
    const weekGames = [buildGame()];
    const { fakeApi } = renderStandings({}, weekGames);
    await screen.findByText("This week’s series");
    weekGames[0] = buildGame(changes);
    for (let step = 0; step < 12; step++) await advanceTime(10_000);
    return fakeApi.requests.filter(({ path }) => path === "/standings").length;
  }

  it("reloads once after a final", async () => {
    expect(await countRequestsAfter({ status: "final" })).toBe(2);
  });

  it("does not reload after a run", async () => {
    expect(await countRequestsAfter({ homeRuns: 9 })).toBe(1);
  });
});
