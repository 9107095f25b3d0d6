import { getLocalDate } from "@chalkline/core/format/dates";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { PlayerScreen } from "@/screens/PlayerScreen";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame, buildGameDetail } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildBoxLine, buildPlay } from "../../test/support/gameDetailFixtures";
import { buildPlayerStats } from "../../test/support/leaderFixtures";
import { buildPlayer, buildPlayerDetail } from "../../test/support/seasonFixtures";

const TWO_SEASONS = [
  { season: 2025, batting: { AB: 3, H: 1 } },
  { season: 2024, batting: { AB: 4, H: 3 } },
];

const RANKS = [{ stat: "batting.AVG", nationalRank: 12, conferenceRank: 3, percentile: 99 }];

function renderPlayer({ player = buildPlayer(), lines = TWO_SEASONS } = {}) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /players/player-1", buildPlayerDetail(player, lines));
  fakeApi.setResponse("GET /players/player-1/stats", buildPlayerStats({ ranks: RANKS }));
  return renderScreen(PlayerScreen, { fakeApi, params: { playerId: "player-1" } });
}

it("opens a pitcher on Pitching", async () => {
  const lines = [{ pitching: { outs: 2, ER: 5 }, decision: "L" }];
  renderPlayer({ player: buildPlayer({ position: "RHP" }), lines });
  expect(await screen.findByRole("tab", { name: "Pitching" })).toBeSelected();
  expect(screen.getByLabelText("W-L 0-1")).toBeOnTheScreen();
});

it("shows a rate with unknown inputs as a dash", async () => {
  renderPlayer();
  expect(await screen.findByLabelText("OBP –")).toBeOnTheScreen();
});

it("shows the line of the season that is picked", async () => {
  renderPlayer();
  fireEvent.press(await screen.findByRole("button", { name: "Season 2025" }));
  fireEvent.press(await screen.findByRole("radio", { name: "2024" }));
  expect(screen.getByLabelText("AB 4")).toBeOnTheScreen();
});

it("extends the game log to the whole career", async () => {
  renderPlayer();
  expect(await screen.findAllByText("vs Texas")).toHaveLength(1);
  fireEvent.press(screen.getByRole("button", { name: "Whole career" }));
  expect(screen.getAllByText("vs Texas")).toHaveLength(2);
});

it("opens a game from the game log", async () => {
  const { getCurrentRoute } = renderPlayer();
  fireEvent.press(await screen.findByText("vs Texas"));
  expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-2025" } });
});

it("opens a stat's leaders from the player's ranks", async () => {
  const { getCurrentRoute } = renderPlayer();
  fireEvent.press(await screen.findByText("12th nationally · 3rd in the SEC"));
  expect(getCurrentRoute()).toMatchObject({ name: "LeaderTable", params: { stat: "batting.AVG" } });
});

it("shows today's line with each plate appearance", async () => {
  const lines = [{ date: getLocalDate(Date.now()), gameId: "game-1", batting: { AB: 1, H: 1 } }];
  const box = [
    buildBoxLine({
      playerId: "player-1",
      name: "Al Pérez",
      type: "bat",
      side: "home",
      stats: lines[0].batting,
    }),
  ];
  const plays = [buildPlay({ text: "Pérez homered.", batterId: "player-1", result: "home_run" })];
  const { fakeApi } = renderPlayer({ lines });
  fakeApi.setResponse(
    "GET /games/game-1",
    buildGameDetail(buildGame({ status: "final" }), { box, plays }),
  );
  expect(await screen.findByText(/homered/)).toBeOnTheScreen();
  expect(screen.getByText(/^1-for-1/)).toBeOnTheScreen();
});

it("lists the batters whom a pitcher faced today, on a tap", async () => {
  const lines = [{ date: getLocalDate(Date.now()), gameId: "game-1", pitching: { outs: 1 } }];
  const plays = [
    buildPlay({ text: "Roe struck out.", pitcherId: "player-1", result: "strikeout" }),
  ];
  const { fakeApi } = renderPlayer({ lines });
  fakeApi.setResponse(
    "GET /games/game-1",
    buildGameDetail(buildGame({ status: "final" }), { plays }),
  );
  fireEvent.press(await screen.findByText("Show 1 batter faced"));
  expect(screen.getByText(/struck out/)).toBeOnTheScreen();
});

it("reloads the ranks too on a pull to refresh", async () => {
  const { fakeApi } = renderPlayer();
  await screen.findByText("12th nationally · 3rd in the SEC");
  fakeApi.setResponse("GET /players/player-1/stats", buildPlayerStats({ ranks: [] }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await waitFor(() => expect(screen.queryByText(/12th nationally/)).toBeNull());
});

it("stars the headline figures and says why where the team lacks box scores", async () => {
  const { coverage } = buildPlayerStats();
  const finals = { gameCount: 3, lastDate: "2099-05-01" };
  const { fakeApi } = renderPlayer();
  fakeApi.setResponse(
    "GET /players/player-1/stats",
    buildPlayerStats({ coverage: { ...coverage, finals } }),
  );
  expect(await screen.findByText(/cover 1 of the team’s 3 games/)).toBeOnTheScreen();
  expect(screen.getByLabelText("AVG .333*")).toBeOnTheScreen();
});

it("sums up recent form", async () => {
  renderPlayer();
  expect(await screen.findByText("Hitting .333 in one game")).toBeOnTheScreen();
});

it("explains an abbreviation of the season line on a tap", async () => {
  renderPlayer({ lines: [{ batting: { AB: 3 } }] });
  fireEvent.press(await screen.findByText("IBB"));
  expect(screen.getByText("IBB Intentional walks")).toBeOnTheScreen();
});

it("opens no table on Pitching for a hitter who never pitched", async () => {
  renderPlayer();
  fireEvent.press(await screen.findByRole("tab", { name: "Pitching" }));
  expect(await screen.findByText("No pitching stats")).toBeOnTheScreen();
  expect(screen.queryByText("IP")).toBeNull();
});

it("marks a verified player", async () => {
  renderPlayer({ player: buildPlayer({ verified: true }) });
  expect(await screen.findByLabelText("Verified")).toBeOnTheScreen();
});

it("has an empty state for a player without games", async () => {
  renderPlayer({ lines: [] });
  expect(await screen.findByText("No batting stats")).toBeOnTheScreen();
});
