import { act, fireEvent, screen } from "@testing-library/react-native";

import { GameScreen } from "@/screens/GameScreen";
import { deviceStateChanged } from "@/slices/device";
import { gamesApi } from "@/slices/games";
import { gamePinned, selectPins } from "@/slices/pins";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame, buildGameDetail, buildTeamDirectory } from "../../test/support/apiFixtures";
import { buildErrorReply, createFakeApi } from "../../test/support/fakeApi";
import { buildPlay } from "../../test/support/gameDetailFixtures";

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const buildDetail = (fields) => buildGameDetail(buildGame(fields), { plays: [buildPlay()] });

/** Opens a live game as a guest. Each entry of `polls` has a poll's `after` and its `respond`. */
async function openGame() {
  const fakeApi = createFakeApi();
  const detail = buildDetail();
  const polls = [];
  fakeApi.setResponse("GET /games/game-1", ({ query: { after } }) =>
    after ? new Promise((respond) => polls.push({ after, respond })) : detail,
  );
  const { store } = renderScreen(GameScreen, { fakeApi, params: { gameId: "game-1" } });
  await screen.findByText("1-2");
  await advanceTime(50);
  async function respondWith(response) {
    polls.at(-1).respond(response);
    await advanceTime(50);
  }
  return { store, polls, respondWith };
}

test("a pitch shows at once, and the next poll continues from it", async () => {
  const { polls, respondWith } = await openGame();
  const nextDetail = buildDetail({ balls: 2 });
  await respondWith(nextDetail);
  expect(screen.getByText("2-2")).toBeOnTheScreen();
  expect(polls[1].after).toBe(nextDetail.game.updatedAt);
});

test("a pitch keeps the identity of the earlier plays", async () => {
  const { store, respondWith } = await openGame();
  const getPlays = () => gamesApi.endpoints.getGame.select("game-1")(store.getState()).data.plays;
  const plays = getPlays();
  await respondWith(buildDetail({ balls: 2 }));
  expect(getPlays()).toBe(plays);
});

test("a run reaches the game's pin at once", async () => {
  const { store, respondWith } = await openGame();
  const [home, away] = buildTeamDirectory("baseball").teams;
  const pin = { game: buildGame(), teams: { home, away }, fetchedAt: Date.now() };
  await act(async () => store.dispatch(gamePinned(pin)));
  await respondWith(buildDetail({ homeRuns: 9 }));
  expect(selectPins(store.getState())[0].game.homeRuns).toBe(9);
});

test("a rejected poll is retried after a pause, without the offline banner", async () => {
  const { polls, respondWith } = await openGame();
  await respondWith(buildErrorReply(503));
  expect(polls).toHaveLength(1);
  await advanceTime(1000);
  expect(polls).toHaveLength(2);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test("polling stops when the app leaves the foreground", async () => {
  const { store, polls, respondWith } = await openGame();
  await act(async () => store.dispatch(deviceStateChanged({ isForeground: false })));
  await respondWith(buildDetail({ balls: 2 }));
  await advanceTime(5000);
  expect(polls).toHaveLength(1);
});

test("polling stops while another screen covers the game", async () => {
  const { polls, respondWith } = await openGame();
  fireEvent.press(screen.getByLabelText("Texas"));
  await respondWith(buildDetail({ balls: 2 }));
  await advanceTime(5000);
  expect(polls).toHaveLength(1);
});
