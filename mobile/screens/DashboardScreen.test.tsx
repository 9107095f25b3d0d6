import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { deviceStateChanged } from "@/slices/device";
import { teamPromptStarted } from "@/slices/preferences";
import { signedIn, syncReceived } from "@/slices/session";

import { renderScreen } from "../../test/native/renderScreen";
import { buildSyncState, FAN } from "../../test/native/syncState";
import { buildGame, buildTeam, buildTeamDirectory } from "../../test/support/apiFixtures";
import { buildErrorReply, createFakeApi } from "../../test/support/fakeApi";
import { DashboardScreen } from "./DashboardScreen";

beforeEach(() => jest.useFakeTimers({ now: new Date("2025-03-01T15:00") }));

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Advances in steps, because React runs the effects that set the next timer between them. */
async function advanceSeconds(seconds) {
  for (let elapsed = 0; elapsed < seconds; elapsed += 5) await advanceTime(5000);
}

async function renderDashboard(games, fakeApi = createFakeApi({ games }), actions = []) {
  const result = renderScreen(DashboardScreen, { fakeApi, actions });
  await advanceTime(100);
  await advanceTime(100);
  const countPolls = () => fakeApi.requests.filter(({ path }) => path === "/games").length - 1;
  return { ...result, countPolls };
}

function renderSignedIn(games, syncState, actions = []) {
  return renderDashboard(games, undefined, [signedIn(FAN), syncReceived(syncState), ...actions]);
}

const buildAccGame = (overrides) =>
  buildGame({ id: "game-2", awayId: "baseball-duke", homeId: "baseball-clemson", ...overrides });

const getCardText = (text) =>
  within(screen.getByTestId("game-card")).queryByText(text, { includeHiddenElements: true });
const listCardLabels = () =>
  screen
    .getAllByTestId("game-card")
    .map((card) => within(card).getAllByRole("button")[0].props.accessibilityLabel);

describe("a card", () => {
  test("opens its game", async () => {
    const { getCurrentRoute } = await renderDashboard([buildGame()]);
    fireEvent.press(screen.getByLabelText("LSU 1, Texas 2, Top 5th, 2 outs, Runner on second"));
    expect(getCurrentRoute()).toMatchObject({ name: "Game", params: { gameId: "game-1" } });
  });

  test("says Score only where count, outs and bases are unknown", async () => {
    await renderDashboard([buildGame({ balls: null, strikes: null, outs: null, bases: null })]);
    expect(getCardText("Score only")).not.toBeNull();
    expect(screen.queryByLabelText("Bases empty", { includeHiddenElements: true })).toBeNull();
  });

  test("calls a 4-4 final a tie", async () => {
    await renderDashboard([buildGame({ status: "final", inning: 9, awayRuns: 4, homeRuns: 4 })]);
    expect(listCardLabels()).toEqual(["LSU 4, Texas 4, Final, Tie"]);
  });

  test("says when a silent live game was last updated", async () => {
    await renderDashboard([
      buildGame({ updatedAt: new Date("2025-03-01T14:50:10").toISOString() }),
    ]);
    expect(getCardText(/Last updated/)).toBeNull();
    await advanceSeconds(20);
    expect(getCardText("Last updated 2:50 PM")).not.toBeNull();
  });

  test("names an opponent that the directory lacks", async () => {
    await renderDashboard([buildGame({ awayId: "baseball-lewis-clark" })]);
    expect(getCardText("Lewis Clark")).not.toBeNull();
  });

  test("keeps two teams abbreviated WSU apart", async () => {
    const teams = [
      buildTeam("a", "Wichita State", { abbreviation: "WSU" }),
      buildTeam("b", "Wright State", { abbreviation: "WSU" }),
    ];
    const games = [
      buildGame({
        awayId: "baseball-a",
        homeId: "baseball-b",
        status: "scheduled",
        homeRuns: null,
        awayRuns: null,
      }),
    ];
    const fakeApi = createFakeApi({ games });
    fakeApi.setResponse("GET /teams", { ...buildTeamDirectory(), teams });
    await renderDashboard(games, fakeApi);
    expect(listCardLabels()).toEqual(["Wichita State at Wright State, TBA"]);
  });
});

test("a doubleheader leads with live game 2, then final game 1", async () => {
  await renderDashboard([
    buildGame({ status: "final" }),
    buildGame({ id: "game-2", gameNumber: 2 }),
  ]);
  expect(listCardLabels()).toEqual([
    expect.stringMatching(/Top 5th.*Game 2$/),
    expect.stringMatching(/Final.*Game 1$/),
  ]);
});

test("the sport toggle lists softball games", async () => {
  await renderDashboard([
    buildGame({ sport: "softball", awayId: "softball-duke", homeId: "softball-texas" }),
  ]);
  fireEvent.press(screen.getByText("Softball"));
  expect(await screen.findByLabelText(/^Duke 1, Texas 2/)).toBeOnTheScreen();
});

test("a filter that matches nothing offers all games", async () => {
  await renderDashboard([buildGame({ awayId: "baseball-duke" })]);
  fireEvent.press(screen.getByText("Top 25"));
  fireEvent.press(screen.getByText("Show all games"));
  expect(await screen.findByLabelText(/^Duke 1, Texas 2/)).toBeOnTheScreen();
});

test("scores show when only the team directory fails", async () => {
  const fakeApi = createFakeApi({ games: [buildGame({ awayId: "baseball-duke" })] });
  fakeApi.setResponse("GET /teams", buildErrorReply(500));
  await renderDashboard([], fakeApi);
  expect(screen.getByLabelText(/^Duke 1, Texas 2/)).toBeOnTheScreen();
});

test("a failed refresh of an empty day does not read No games scheduled", async () => {
  const { fakeApi } = await renderDashboard([]);
  expect(screen.getByText("No games scheduled")).toBeOnTheScreen();
  fakeApi.setFailure(502);
  await advanceSeconds(305);
  expect(screen.queryByText("No games scheduled")).toBeNull();
});

describe("polling", () => {
  test("runs every 20 s while a game is live", async () => {
    const { countPolls } = await renderDashboard([buildGame()]);
    await advanceSeconds(65);
    expect(countPolls()).toBe(3);
  });

  test("runs every 5 minutes otherwise", async () => {
    const { countPolls } = await renderDashboard([buildGame({ status: "final" })]);
    await advanceSeconds(310);
    expect(countPolls()).toBe(1);
  });

  test("stops in the background", async () => {
    const { store, countPolls } = await renderDashboard([buildGame()]);
    act(() => void store.dispatch(deviceStateChanged({ isForeground: false })));
    await advanceSeconds(65);
    expect(countPolls()).toBe(0);
  });

  test("stops while another screen covers the list", async () => {
    const { countPolls } = await renderDashboard([buildGame()]);
    fireEvent.press(screen.getByLabelText("Search"));
    await advanceSeconds(65);
    expect(countPolls()).toBe(0);
  });

  test.each([
    ["applies a newer update", "2025-03-01T15:00:10", /^LSU 7/],
    ["drops an older update", "2025-03-01T14:59:50", /^LSU 1/],
  ])("%s", async (_description, updateTime, expectedLabel) => {
    const { fakeApi } = await renderDashboard([buildGame()]);
    fakeApi.setGames([buildGame({ awayRuns: 7, updatedAt: new Date(updateTime).toISOString() })]);
    await advanceSeconds(30);
    expect(listCardLabels()).toEqual([expect.stringMatching(expectedLabel)]);
  });

  test("keeps the scores under the offline banner when it fails", async () => {
    const { fakeApi } = await renderDashboard([buildGame()]);
    fakeApi.setFailure("network");
    await advanceSeconds(30);
    expect(screen.getByText("Offline – updated 3:00 PM")).toBeOnTheScreen();
    expect(listCardLabels()).toHaveLength(1);
  });
});

test("a break between innings shows no count, outs or runners", async () => {
  await renderDashboard([buildGame({ statusNote: "Mid 5th" })]);
  expect(listCardLabels()).toEqual(["LSU 1, Texas 2, Mid 5th"]);
  expect(getCardText(/outs|Score only/)).toBeNull();
});

test("a suspended game's card keeps its score", async () => {
  await renderDashboard([buildGame({ status: "postponed", statusNote: "Suspended", homeRuns: 7 })]);
  expect(listCardLabels()).toEqual(["LSU 1, Texas 7, Suspended"]);
  expect(getCardText("7")).not.toBeNull();
});

test.each([403, 429])("a %i response shows the banner until a poll succeeds", async (status) => {
  const { fakeApi } = await renderDashboard([buildGame()]);
  fakeApi.setFailure(status);
  await advanceSeconds(25);
  expect(screen.getByText("Offline – updated 3:00 PM")).toBeOnTheScreen();
  fakeApi.setFailure(null);
  await advanceSeconds(25);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

describe("past midnight", () => {
  beforeEach(() => jest.setSystemTime(new Date("2025-03-01T23:59:50")));

  test("a game stays on Today at its final", async () => {
    const game = buildGame();
    const { fakeApi } = await renderDashboard([game]);
    fakeApi.setResponse("GET /games", { games: [game] });
    await advanceSeconds(30);
    const final = buildGame({ date: game.date, status: "final", inning: 9 });
    fakeApi.setResponse("GET /games", { games: [final] });
    await advanceSeconds(30);
    expect(listCardLabels()).toEqual(["LSU 1, Texas 2, Final"]);
  });

  test("the cached scores stay under the banner without a connection", async () => {
    const { fakeApi } = await renderDashboard([buildGame({ status: "final", inning: 9 })]);
    fakeApi.setFailure("network");
    await advanceSeconds(60);
    expect(listCardLabels()).toEqual(["LSU 1, Texas 2, Final"]);
    expect(screen.getByText("Yesterday · 1 game")).toBeOnTheScreen();
    expect(screen.getByText("Offline – updated 11:59 PM, Mar 1")).toBeOnTheScreen();
  });
});

test("a card gains its decisions when they arrive after the final", async () => {
  const { fakeApi } = await renderDashboard([buildGame({ status: "final" })]);
  fakeApi.setResponse("GET /games/decisions", { decisions: {} });
  await advanceSeconds(200);
  fakeApi.setResponse("GET /games/decisions", { decisions: { "game-1": ["Doe", "Roe", null] } });
  fakeApi.setGames([buildGame({ status: "final" })]);
  await advanceSeconds(110);
  expect(getCardText("W: Doe · L: Roe")).not.toBeNull();
});

describe("the Close chip", () => {
  test("is absent without a close, late game", async () => {
    await renderDashboard([buildGame()]);
    expect(screen.queryByLabelText("Close games")).toBeNull();
  });

  test("lists only the flagged game", async () => {
    await renderDashboard([buildGame(), buildAccGame({ inning: 9 })]);
    fireEvent.press(screen.getByLabelText("Close games"));
    expect(getCardText("Close & late")).not.toBeNull();
  });

  test("keeps a game that stops being close above one that becomes close", async () => {
    const { fakeApi } = await renderDashboard([buildGame(), buildAccGame({ inning: 9 })]);
    fireEvent.press(screen.getByLabelText("Close games"));
    fakeApi.setGames([buildGame({ inning: 7 }), buildAccGame({ inning: 9, awayRuns: 9 })]);
    await advanceSeconds(25);
    expect(listCardLabels()).toEqual([
      expect.stringMatching(/^Duke 9/),
      expect.stringMatching(/^LSU/),
    ]);
  });
});

test("the Following filter lists the game of a followed player's team", async () => {
  const player = { name: "Sam Doe", teamId: "baseball-duke" };
  const follows = [{ targetType: "player", targetId: "7", player }];
  await renderSignedIn([buildGame(), buildAccGame()], { ...buildSyncState(), follows });
  fireEvent.press(screen.getByText("Following"));
  expect(listCardLabels()).toEqual([expect.stringMatching(/^Duke/)]);
});

describe("the card to pick teams", () => {
  test("opens the team picker", async () => {
    const { getCurrentRoute } = await renderDashboard([buildGame()]);
    fireEvent.press(screen.getByText("Pick teams"));
    expect(getCurrentRoute().name).toBe("TeamPicker");
  });

  test("can be dismissed", async () => {
    await renderDashboard([buildGame()]);
    fireEvent.press(screen.getByText("Dismiss"));
    expect(screen.queryByText("Pick teams")).toBeNull();
  });

  test("offers the other sport of a picked school", async () => {
    const syncState = buildSyncState({ teamIds: ["baseball-lsu"] });
    await renderSignedIn([buildGame()], syncState, [teamPromptStarted()]);
    expect(await screen.findByText("Add LSU softball too")).toBeOnTheScreen();
  });

  test("is hidden from a user who already follows a team", async () => {
    await renderSignedIn([buildGame()], buildSyncState({ teamIds: ["baseball-lsu"] }));
    expect(screen.queryByText(/Pick teams|All set/)).toBeNull();
  });
});

test("out of season, the countdown opens the first day", async () => {
  jest.setSystemTime(new Date("2025-01-10T15:00"));
  const { getCurrentRoute } = await renderDashboard([
    buildGame({ date: "2025-02-14", status: "scheduled" }),
  ]);
  fireEvent.press(await screen.findByText("35 days to the first game"));
  expect(getCurrentRoute().params).toEqual({ date: "2025-02-14" });
});
