import { statedSiteSchema } from "@chalkline/core/schemas/tournament";
import { presentTournament } from "@chalkline/core/tournaments/presentTournament";
import { resolveTournament } from "@chalkline/core/tournaments/resolveTournament";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { groupSites } from "@/components/bracket/siteGroups";
import { gamesApi } from "@/slices/games";
import { signedIn } from "@/slices/session";

import { renderScreen } from "../../test/native/renderScreen";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { AdminBracketScreen } from "./admin/AdminBracketScreen";
import { AdminBracketSiteScreen } from "./admin/AdminBracketSiteScreen";
import { BracketScreen } from "./BracketScreen";

const ADMIN_ACTIONS = [signedIn({ id: "1", email: "admin@example.com", role: "admin" })];
const game = buildGame({ stage: "world_series" });

const REGIONALS = [
  ["Austin", 1, "texas a b lsu"],
  ["Eugene", 16, "c d e f"],
  ["Athens", 2, "g h i j"],
  ["Oxford", 15, "k l m n"],
].map(([city, nationalSeed, slugs]) =>
  statedSiteSchema.parse({
    stage: "regional",
    city,
    nationalSeed,
    teamIds: slugs.split(" ").map((slug) => `baseball-${slug}`),
  }),
);

/** A tournament whose only game is live, in `stage`. */
function buildTournament(stage) {
  const { sport, season } = game;
  const resolved = resolveTournament({
    sport,
    season,
    games: [{ ...game, stage, venue: null, sourceOrder: null }],
    field: { sites: REGIONALS, openers: [] },
    getLocationName: String,
  });
  return { season, seasons: [season], ...presentTournament(resolved, [{ ...game, stage }]) };
}

function createTournamentApi(stage) {
  const tournament = buildTournament(stage);
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /tournament", tournament);
  fakeApi.setResponse("GET /admin/tournament", {
    ...tournament,
    stated: { sites: REGIONALS, openers: [] },
  });
  return fakeApi;
}

async function renderTree() {
  const rendered = renderScreen(BracketScreen, { fakeApi: createTournamentApi("world_series") });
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

test("a node shows the newer score that another screen has loaded", async () => {
  const { store, fakeApi } = await renderTree();
  fakeApi.setGames([
    { ...game, homeRuns: 9, updatedAt: new Date(Date.now() + 1000).toISOString() },
  ]);
  await act(async () => void (await store.dispatch(gamesApi.endpoints.getGame.initiate(game.id))));
  expect(await screen.findByLabelText(/^Game 1, LSU 1, Texas 9/)).toBeOnTheScreen();
});

test("the regionals lead with the live games", async () => {
  renderScreen(BracketScreen, { fakeApi: createTournamentApi("regional") });
  const [firstCard] = await screen.findAllByLabelText(/^\w+ Regional,/);
  expect(firstCard).toHaveAccessibleName(/^Austin Regional, LSU 1, Texas 2/);
});

test("a regional's card opens its tree", async () => {
  const { getCurrentRoute } = renderScreen(BracketScreen, {
    fakeApi: createTournamentApi("regional"),
  });
  fireEvent.press(await screen.findByLabelText(/^Eugene Regional,/));
  expect(getCurrentRoute()).toMatchObject({
    name: "BracketSite",
    params: { siteId: `baseball-${game.season}-regional-c` },
  });
});

test("a followed team's regional leads, beside the one it is paired with", () => {
  const { followed } = groupSites(buildTournament("regional"), "regional", new Set(["baseball-m"]));
  expect(followed).toMatchObject([
    { sites: [{ name: "Athens Regional" }, { name: "Oxford Regional" }] },
  ]);
});

test.each([
  ["field", AdminBracketScreen, "Choose both teams of every opener."],
  ["site", AdminBracketSiteScreen, "Choose every team."],
])("an incomplete %s is not saved", async (name, AdminScreen, expectedMessage) => {
  const { fakeApi } = renderScreen(AdminScreen, {
    params: { siteId: `baseball-${game.season}` },
    fakeApi: createTournamentApi("regional"),
    actions: ADMIN_ACTIONS,
  });
  fireEvent.press(await screen.findByText(`Save the ${name}`));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(fakeApi.requests.filter(({ method }) => method === "PUT")).toEqual([]);
});
