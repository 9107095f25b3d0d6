import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { gamesApi } from "@/slices/games";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame, buildGameDetail } from "../../test/support/apiFixtures";
import { buildErrorReply, createFakeApi } from "../../test/support/fakeApi";
import { buildBoxLine, buildLiveGame, buildPlay } from "../../test/support/gameDetailFixtures";
import { GameScreen } from "./GameScreen";

const BOX = [
  {
    type: "bat",
    side: "away",
    playerId: "1",
    name: "Al Pérez",
    stats: { AB: 3, R: 1, H: 2, RBI: 0, BB: 0, SO: 1 },
  },
  {
    type: "bat",
    side: "away",
    playerId: "2",
    name: "Al Pérez",
    stats: { AB: 2, R: 0, H: 1, RBI: 1, BB: 1, SO: 0 },
  },
  {
    type: "pitch",
    side: "home",
    playerId: "3",
    name: "Sam Doe",
    decision: null,
    stats: { outs: 2, H: 1 },
  },
  {
    type: "pitch",
    side: "home",
    playerId: "4",
    name: "Lee Roe",
    decision: null,
    stats: { outs: 2, H: 2 },
  },
].map(buildBoxLine);

const PLAYS = [
  { id: "1", seq: 1, inning: 1, half: "top", text: "Pérez walked.", awayRuns: 0, homeRuns: 0 },
  { id: "2", seq: 2, inning: 2, half: "top", text: "Pérez homered.", runsScored: 1 },
  { id: "3", seq: 3, inning: 10, half: "top", text: "Pérez singled.", awayRuns: 1, homeRuns: 0 },
].map(buildPlay);

async function renderGame(gameFields, detailFields, tab) {
  const fakeApi = createFakeApi();
  const setDetail = (game, detail) =>
    fakeApi.setResponse("GET /games/game-1", buildGameDetail(buildGame(game), detail));
  setDetail(gameFields, detailFields);
  const result = renderScreen(GameScreen, { fakeApi, params: { gameId: "game-1", tab } });
  await screen.findByLabelText("LSU");
  const refetchGame = () =>
    act(() =>
      result.store.dispatch(gamesApi.endpoints.getGame.initiate("game-1", { forceRefetch: true })),
    );
  return { ...result, setDetail, refetchGame };
}

function expectPlays(expectedTexts) {
  const sentences = within(screen.getByTestId("play-list")).getAllByText(/^Pérez/);
  expect(sentences).toHaveLength(expectedTexts.length);
  expectedTexts.forEach((text, index) => expect(sentences[index]).toHaveTextContent(text));
}

test("a live game shows its count, bases and outs", async () => {
  await renderGame();
  expect(screen.getByText("1-2")).toBeOnTheScreen();
  expect(screen.getByLabelText("Runner on second")).toBeOnTheScreen();
  expect(screen.getByText("2 outs")).toBeOnTheScreen();
});

test("a game with only a score says so and invents no count", async () => {
  await renderGame({ balls: null, strikes: null, outs: null, bases: null });
  expect(await screen.findByText("Score only")).toBeOnTheScreen();
  expect(screen.queryByText("Count")).toBeNull();
});

test("batting totals are the sums of the lines", async () => {
  await renderGame({}, { box: BOX });
  expect(await screen.findByLabelText("AB 5, R 1, H 3, RBI 1, BB 1, SO 1")).toBeOnTheScreen();
});

test("pitching totals add outs, and leave unknown figures as dashes", async () => {
  await renderGame({}, { box: BOX });
  expect(await screen.findByLabelText("IP 1.1, H 3, R –, ER –, BB –, SO –")).toBeOnTheScreen();
});

test("the second of two namesakes opens his own page", async () => {
  const { getCurrentRoute } = await renderGame({}, { box: BOX });
  fireEvent.press((await screen.findAllByText("Al Pérez"))[1]);
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "2" } });
});

test("the current pitcher opens his page", async () => {
  const live = buildLiveGame({
    pitcher: { playerId: "4", name: "Lee Roe", pitchCount: 9, season: null },
  });
  const { getCurrentRoute } = await renderGame({}, { live });
  fireEvent.press(screen.getByText("Lee Roe"));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "4" } });
});

test("a team in the header opens its page", async () => {
  const { getCurrentRoute } = await renderGame();
  fireEvent.press(screen.getByLabelText("Texas"));
  expect(getCurrentRoute()).toMatchObject({ name: "Team", params: { teamId: "baseball-texas" } });
});

test("plays are listed newest first", async () => {
  await renderGame({}, { plays: PLAYS }, "plays");
  await screen.findByText("Top of the 10th");
  expectPlays(["Pérez singled.", "Pérez homered.", "Pérez walked."]);
});

test("Scoring plays hides the other plays", async () => {
  await renderGame({}, { plays: PLAYS }, "plays");
  fireEvent.press(await screen.findByText("Scoring plays"));
  expectPlays(["Pérez homered."]);
});

test("a hit that is rescored as an error replaces its play", async () => {
  const { setDetail, refetchGame } = await renderGame({}, { plays: [PLAYS[2]] }, "plays");
  setDetail({}, { plays: [buildPlay({ id: "3", text: "Pérez reached on an error." })] });
  await refetchGame();
  await within(await screen.findByTestId("play-list")).findByText(/an error/);
  expectPlays(["Pérez reached on an error."]);
});

test("an older detail is dropped", async () => {
  const { store, setDetail, refetchGame } = await renderGame();
  setDetail({ homeRuns: 0, updatedAt: "2020-01-01T00:00:00Z" });
  await refetchGame();
  expect(gamesApi.endpoints.getGame.select("game-1")(store.getState()).data.game.homeRuns).toBe(2);
});

test("the last good box score stays when the server responds with 502", async () => {
  const { fakeApi, refetchGame } = await renderGame({}, { box: BOX });
  fakeApi.setFailure(502);
  await refetchGame();
  expect(await screen.findByText(/^Offline – updated/)).toBeOnTheScreen();
  expect(screen.getByText("Sam Doe")).toBeOnTheScreen();
});

test("a live game has no Recap tab, even by its address", async () => {
  await renderGame({}, {}, "recap");
  expect(screen.queryByText("Recap")).toBeNull();
  expect(screen.getByRole("tab", { name: "Box" })).toBeSelected();
});

test("a final without a recap reads Recap coming soon", async () => {
  await renderGame({ status: "final" });
  fireEvent.press(screen.getByText("Recap"));
  expect(await screen.findByText("Recap coming soon")).toBeOnTheScreen();
});

function renderGameResponse(response) {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /games/game-1", response);
  const { store } = renderScreen(GameScreen, { params: { gameId: "game-1" }, fakeApi });
  return function refetchWith(nextResponse) {
    fakeApi.setResponse("GET /games/game-1", nextResponse);
    const request = gamesApi.endpoints.getGame.initiate("game-1", { forceRefetch: true });
    return act(async () => void (await store.dispatch(request)));
  };
}

test("a merged game's address shows the game that was kept", async () => {
  renderGameResponse(buildGameDetail(buildGame({ id: "kept" })));
  expect(await screen.findByText("Top 5th")).toBeOnTheScreen();
});

test("an open game that is merged shows the kept game, even if that is older", async () => {
  const refetchWith = renderGameResponse(buildGameDetail());
  await screen.findByText("Top 5th");
  await refetchWith(
    buildGameDetail(buildGame({ id: "kept", inning: 6, updatedAt: new Date(0).toISOString() })),
  );
  expect(await screen.findByText("Top 6th")).toBeOnTheScreen();
});

test("a game that no longer exists does not show its cached score", async () => {
  const refetchWith = renderGameResponse(buildGameDetail());
  await screen.findByText("Top 5th");
  await refetchWith(buildErrorReply(404));
  await screen.findByText("Not found");
  expect(screen.queryByText("Top 5th")).toBeNull();
});

test("a break between innings shows no outs", async () => {
  renderGameResponse(buildGameDetail(buildGame({ statusNote: "Mid 5th" })));
  await screen.findByText("Mid 5th");
  expect(screen.queryByText("2 outs")).toBeNull();
});

test("a suspended game shows its score and does not contradict its note", async () => {
  const game = buildGame({ status: "postponed", statusNote: "Suspended, resumes Sunday" });
  renderGameResponse(buildGameDetail(game));
  await screen.findByText("Game suspended");
  expect(screen.getByTestId("home-score")).toHaveTextContent("2");
  expect(screen.queryByText(/No new date/)).toBeNull();
});
