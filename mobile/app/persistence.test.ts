import AsyncStorage from "@react-native-async-storage/async-storage";
import { persistStore } from "redux-persist";

import { selectEnabledKinds } from "@/slices/alerts";
import { api } from "@/slices/api";
import { selectDraft } from "@/slices/drafts";
import { selectFollowedIds } from "@/slices/follows";
import { gamesApi } from "@/slices/games";
import { selectPinnedTitle } from "@/slices/pins";
import { selectScoreboardFilter, selectThemePreference, themeSelected } from "@/slices/preferences";
import { selectCurrentUser } from "@/slices/session";

import { createTestStore } from "../../test/native/renderScreen";
import { STORED_CACHE_V1, STORED_STATE_V1 } from "../../test/native/storedState";
import { FAN } from "../../test/native/syncState";
import { buildGame, buildGameDetail } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { buildPlay } from "../../test/support/gameDetailFixtures";

const { getGame, getGameDates } = gamesApi.endpoints;
const { getPrivateData } = api.injectEndpoints({
  endpoints: (build) => ({ getPrivateData: build.query({ query: () => ({ url: "/me" }) }) }),
}).endpoints;

async function startApp(fakeApi = createFakeApi({ games: [buildGame()] })) {
  const store = createTestStore(fakeApi);
  let persistor;
  await new Promise((resolve) => (persistor = persistStore(store, null, resolve)));
  persistor.pause();
  /** Writes the state, and resolves to the state with which the app next starts. */
  async function restartApp() {
    persistor.persist();
    store.dispatch(api.internalActions.onFocusLost());
    await persistor.flush();
    persistor.pause();
    return (await startApp(fakeApi)).store.getState();
  }
  return { store, fakeApi, restartApp };
}

async function browseLargeGames({ store, fakeApi }, gameCount) {
  for (let index = 0; index < gameCount; index++) {
    const game = buildGame({ id: `large-${index}` });
    fakeApi.setResponse(
      `GET /games/${game.id}`,
      buildGameDetail(game, { plays: [buildPlay({ text: "x".repeat(30_000) })] }),
    );
    jest.advanceTimersByTime(1);
    await store.dispatch(getGame.initiate(game.id));
  }
}

/** Writes `fields` as redux-persist does: an object whose values are JSON strings. */
function storeFields(key, fields) {
  const entries = Object.entries(fields).map(([name, value]) => [name, JSON.stringify(value)]);
  return AsyncStorage.setItem(key, JSON.stringify(Object.fromEntries(entries)));
}

beforeEach(() => AsyncStorage.clear());

test("preferences survive a restart", async () => {
  const { store, restartApp } = await startApp();
  store.dispatch(themeSelected("cream"));
  expect((await restartApp()).preferences.theme).toBe("cream");
});

test("a field that the stored state lacks gets its initial value", async () => {
  await AsyncStorage.setItem("persist:state", JSON.stringify({ preferences: '{"theme":"dark"}' }));
  const { store } = await startApp();
  expect(store.getState().preferences).toMatchObject({ theme: "dark", sport: "baseball" });
});

test("the selectors read every slice of the state that version 1 stored", async () => {
  await storeFields("persist:state", STORED_STATE_V1);
  const state = (await startApp()).store.getState();
  expect(selectThemePreference(state)).toBe("cream");
  expect(selectScoreboardFilter(state)).toEqual({ type: "top25" });
  expect(state.browsing.recentResults).toMatchObject([{ name: "LSU" }]);
  expect(selectCurrentUser(state).id).toBe("user-1");
  expect([...selectFollowedIds(state, "team")]).toEqual(["baseball-lsu", "baseball-duke"]);
  expect(selectDraft(state, "article:new").title).toBe("Opening day");
  expect(selectPinnedTitle(state)).toBe("LSU 1, TEX 2 · Top 5th");
  expect(selectEnabledKinds(state)).toEqual(["scoring"]);
});

test("every field that version 1 stored still exists after the migrations", async () => {
  await storeFields("persist:state", STORED_STATE_V1);
  const state = (await startApp()).store.getState();
  const initialState = createTestStore().getState();
  const { _persist, api: _api, drafts: _drafts, ...slices } = state;
  for (const [name, slice] of Object.entries(slices)) {
    expect(Object.keys(initialState[name])).toEqual(expect.arrayContaining(Object.keys(slice)));
  }
});

test.each([
  ["a signed-in user", {}, "accountFeedback"],
  ["an expired session", { user: null }, "accountFeedback"],
  ["a guest", { user: null, ownerId: null }, "guestFeedback"],
])(
  "the feedback draft that version 1 stored for %s is kept",
  async (_name, fields, expectedField) => {
    const session = { ...STORED_STATE_V1.session, ...fields };
    await storeFields("persist:state", { ...STORED_STATE_V1, session });
    const { forms } = (await startApp()).store.getState();
    expect(forms[expectedField].text).toBe("More softball, please");
  },
);

test("an unfollow that version 1 stored names the revision of migrated follows", async () => {
  const unfollow = { ...STORED_STATE_V1.followQueue.queuedChanges[0], isFollowed: false };
  const followQueue = { ...STORED_STATE_V1.followQueue, heldUnfollows: [unfollow] };
  await storeFields("persist:state", { ...STORED_STATE_V1, followQueue });
  const { heldUnfollows } = (await startApp()).store.getState().followQueue;
  expect(heldUnfollows).toEqual([{ ...unfollow, knownRevisions: ["initial"] }]);
});

test("a response is no longer stored after a 404", async () => {
  const { store, fakeApi, restartApp } = await startApp();
  await store.dispatch(getGame.initiate("game-1"));
  fakeApi.setGames([]);
  await store.dispatch(getGame.initiate("game-1", { forceRefetch: true }));
  expect(getGame.select("game-1")(await restartApp()).isUninitialized).toBe(true);
});

test("the cache that version 1 stored is discarded", async () => {
  await storeFields("persist:cache", STORED_CACHE_V1);
  const state = (await startApp()).store.getState();
  expect(getGameDates.select("baseball")(state).data).toBeUndefined();
});

test.each(["persist:state", "persist:cache"])("the app starts if %s is truncated", async (key) => {
  // redux-persist logs the parse error outside production.
  jest.spyOn(console, "log").mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem(key, '{"_persist":');
  expect((await startApp()).store.getState().preferences.sport).toBe("baseball");
});

test("the last good response survives a failed refetch and a restart", async () => {
  const { store, fakeApi, restartApp } = await startApp();
  await store.dispatch(getGame.initiate("game-1"));
  fakeApi.setFailure(502);
  await store.dispatch(getGame.initiate("game-1", { forceRefetch: true }));
  expect(getGame.select("game-1")(await restartApp())).toMatchObject({
    isSuccess: true,
    data: { game: { homeRuns: 2 } },
  });
});

test("a response without the Persisted tag is not stored", async () => {
  const { store, fakeApi, restartApp } = await startApp();
  fakeApi.setResponse("GET /me", { user: FAN });
  await store.dispatch(getPrivateData.initiate()).unwrap();
  await restartApp();
  expect(await AsyncStorage.getItem("persist:cache")).not.toContain("fan@example.com");
});

test("the stored cache stays under 1.5 MB after 200 pages", async () => {
  const app = await startApp();
  await browseLargeGames(app, 200);
  const state = await app.restartApp();
  expect((await AsyncStorage.getItem("persist:cache")).length).toBeLessThan(1_500_000);
  expect(getGame.select("large-199")(state).data).toBeDefined();
});

test("many pages of one kind do not evict the only page of another", async () => {
  const app = await startApp();
  app.fakeApi.setResponse("GET /games/dates", { dates: Array(5000).fill("2025-03-01") });
  await app.store.dispatch(getGameDates.initiate("baseball"));
  await browseLargeGames(app, 60);
  expect(getGameDates.select("baseball")(await app.restartApp()).data).toBeDefined();
});
