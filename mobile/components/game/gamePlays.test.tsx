import { fireEvent, screen } from "@testing-library/react-native";

import { GameScreen } from "@/screens/GameScreen";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildGame, buildGameDetail } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";
import { buildBoxLine, buildLiveGame, buildPlay } from "../../../test/support/gameDetailFixtures";

const BATTER = { playerId: "7", name: "Al Roe" };
const BOX = [buildBoxLine({ ...BATTER, type: "bat", side: "home", stats: { AB: 2, H: 1 } })];

const describeBatter = (text) => [
  { text: BATTER.name, target: { type: "player", id: "7" } },
  { text },
];

const PLAYS = [
  {
    inning: 1,
    result: "strikeout",
    badge: "K",
    description: describeBatter(" struck out."),
    homeWinProbability: 0.3,
  },
  {
    inning: 4,
    result: "home_run",
    badge: "HR",
    description: describeBatter(" homered."),
    homeWinProbability: 0.7,
  },
].map((fields, seq) =>
  buildPlay({ id: String(seq), seq, half: "bottom", batterId: "7", ...fields }),
);

async function renderGame(gameFields, detailFields) {
  const fakeApi = createFakeApi();
  const detail = buildGameDetail(buildGame(gameFields), {
    box: BOX,
    plays: PLAYS,
    pregameHomeWinProbability: 0.35,
    ...detailFields,
  });
  fakeApi.setResponse("GET /games/game-1", detail);
  const result = renderScreen(GameScreen, { fakeApi, params: { gameId: "game-1" } });
  await screen.findByText("Totals");
  return result;
}

test("a runner on the infield opens his page", async () => {
  const live = buildLiveGame({ runners: [null, { playerId: "9", name: "Ty Poe" }, null] });
  const { getCurrentRoute } = await renderGame({}, { live });
  fireEvent.press(screen.getByLabelText("Ty Poe on second"));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "9" } });
});

test("the batter shows today's results and the known figures of his season", async () => {
  await renderGame(
    {},
    { live: buildLiveGame({ batter: { ...BATTER, season: { AVG: 0.312, HR: null, RBI: 31 } } }) },
  );
  expect(screen.getByLabelText("Strikeout")).toBeOnTheScreen();
  expect(screen.getByText("Season: .312, 31 RBI")).toBeOnTheScreen();
});

test("the batter's figures explain their abbreviations on a tap", async () => {
  const batter = { ...BATTER, season: { AVG: 0.312, HR: null, RBI: 31 } };
  await renderGame({}, { live: buildLiveGame({ batter }) });
  fireEvent.press(screen.getByText("Season: .312, 31 RBI"));
  expect(screen.getByText(/Runs batted in/)).toBeOnTheScreen();
});

test.each([
  ["KBFF", "Foul"],
  [null, "1 ball, 2 strikes"],
])("the pitches %s of this at-bat read %s", async (pitchSequence, expectedText) => {
  await renderGame({}, { live: buildLiveGame({ pitchSequence }) });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("a name in the last play opens its page", async () => {
  const { getCurrentRoute } = await renderGame();
  fireEvent.press(screen.getByRole("link", { name: "Al Roe" }));
  expect(getCurrentRoute()).toMatchObject({ name: "Player", params: { playerId: "7" } });
});

test("a live game without plays still shows who is favored", async () => {
  await renderGame({}, { plays: [], live: buildLiveGame({ homeWinProbability: 0.38 }) });
  expect(screen.getByText("LSU 62%")).toBeOnTheScreen();
});

test("the chart's buttons step back through the plays", async () => {
  await renderGame();
  fireEvent.press(screen.getByLabelText("Previous play"));
  fireEvent.press(screen.getByLabelText("Previous play"));
  expect(screen.getByText("Al Roe struck out.")).toBeOnTheScreen();
  expect(screen.getByText("LSU 70%")).toBeOnTheScreen();
});

test("a final names the winner's turning point", async () => {
  await renderGame({ status: "final" });
  expect(screen.getByText("Turning point · 4th inning")).toBeOnTheScreen();
  expect(screen.getByText("TEX’s chance 30% → 70%")).toBeOnTheScreen();
});

test("a box score row opens that player's plate appearances", async () => {
  await renderGame({ status: "final" });
  fireEvent.press(screen.getByRole("button", { name: "Al Roe" }));
  expect(await screen.findByText("Al Roe struck out.")).toBeOnTheScreen();
});
