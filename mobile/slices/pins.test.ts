import { createTestStore } from "../../test/native/renderScreen";
import { buildGame, buildGameDetail, buildTeam } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { refetchGame } from "./gameRefresh";
import { gamePinned, selectPins } from "./pins";

test("the pin of a merged game moves to the kept game, whose sides may be opposite", async () => {
  const [lsu, texas] = [buildTeam("lsu", "LSU"), buildTeam("texas", "Texas")];
  const fakeApi = createFakeApi();
  const keptGame = buildGame({ id: "kept", homeId: lsu.id, awayId: texas.id });
  fakeApi.setResponse("GET /games/game-1", buildGameDetail(keptGame));
  const store = createTestStore(fakeApi);
  store.dispatch(
    gamePinned({ game: buildGame(), teams: { away: lsu, home: texas }, fetchedAt: 0 }),
  );

  await store.dispatch(refetchGame("game-1"));

  expect(selectPins(store.getState())).toMatchObject([
    { game: keptGame, teams: { home: lsu, away: texas } },
  ]);
});
