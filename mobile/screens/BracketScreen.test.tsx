import { resolveBracket } from "@chalkline/core/tournaments/resolveBracket";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { gamesApi } from "@/slices/games";
import { signedIn } from "@/slices/session";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { AdminBracketScreen } from "./admin/AdminBracketScreen";
import { BracketScreen } from "./BracketScreen";

const game = buildGame();

function createBracketApi(openers) {
  const { sport, season } = game;
  const tree = openers
    ? resolveBracket({ sport, season, openers }, [game])
    : { nodes: [], championId: null };
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /bracket", { season, seasons: [], ...tree });
  return fakeApi;
}

async function renderTree() {
  const otherOpeners = ["cd", "ef", "gh"].map(([away, home]) => ({
    date: game.date,
    awayId: `baseball-${away}`,
    homeId: `baseball-${home}`,
  }));
  const rendered = renderScreen(BracketScreen, {
    fakeApi: createBracketApi([game, ...otherOpeners]),
  });
  const layout = { width: 390, height: 700 };
  fireEvent(await screen.findByLabelText("Bracket tree"), "layout", { nativeEvent: { layout } });
  return rendered;
}

test("a node with a game opens it on the Box tab", async () => {
  const { getCurrentRoute } = await renderTree();
  fireEvent.press(screen.getByLabelText(/^Game 1,/));
  expect(getCurrentRoute()).toMatchObject({
    name: "Game",
    params: { gameId: game.id, tab: "box" },
  });
});

test("the list view names undecided teams by their source", async () => {
  await renderTree();
  fireEvent.press(screen.getByLabelText("Show as a list"));
  expect(screen.queryByLabelText("Bracket tree")).toBeNull();
  expect(screen.getByText("Winner of Game 5")).toBeOnTheScreen();
});

test("an incomplete field is not saved", async () => {
  const actions = [signedIn({ id: "1", email: "admin@example.com", role: "admin" })];
  const { fakeApi } = renderScreen(AdminBracketScreen, {
    fakeApi: createBracketApi(null),
    actions,
  });
  fireEvent.press(await screen.findByText("Save the field"));
  expect(screen.getByText("Choose both teams of every opener.")).toBeOnTheScreen();
  expect(fakeApi.requests.filter(({ method }) => method === "PUT")).toEqual([]);
});

test("a node shows the newer score that another screen has loaded", async () => {
  const { store, fakeApi } = await renderTree();
  fakeApi.setGames([
    { ...game, homeRuns: 9, updatedAt: new Date(Date.now() + 1000).toISOString() },
  ]);
  await act(async () => void (await store.dispatch(gamesApi.endpoints.getGame.initiate(game.id))));
  expect(await screen.findByLabelText(/^Game 1, LSU 1, Texas 9/)).toBeOnTheScreen();
});
