import { activityRegistrationSchema } from "@chalkline/core/schemas/liveActivities";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pinGame } from "@/services/pins/pinService";
import { gamePinned, selectPins } from "@/slices/pins";

import { advanceTime, startDevice } from "../../../test/native/device";
import { widgetKit } from "../../../test/native/expoWidgets";
import { pollChangedGame, pressButton, renderPinButton } from "../../../test/native/pins";
import { createTestStore } from "../../../test/native/renderScreen";
import { buildGame, buildTeam } from "../../../test/support/apiFixtures";
import { createFakeApi } from "../../../test/support/fakeApi";

const MINUTE_MS = 60_000;
const TOKEN = "ab".repeat(80);

async function startActivity({ isPushEnabled = true } = {}) {
  const app = await renderPinButton();
  app.fakeApi.setResponse("PUT /live-activities", { isPushEnabled });
  await pressButton("Pin this game");
  return { ...app, activity: widgetKit.activities[0] };
}

async function issueToken(activity, token = TOKEN) {
  activity.issuePushToken(token);
  await advanceTime();
}

function listBodies(fakeApi, method) {
  return fakeApi.requests.filter((request) => request.method === method).map(({ body }) => body);
}

test.each(["scheduled", "final", "postponed"])("a %s game has no pin button", async (status) => {
  await renderPinButton(buildGame({ status }));
  expect(screen.queryByRole("button")).toBeNull();
});

test("the button starts an activity that links to the game", async () => {
  const { activity } = await startActivity();
  expect(activity).toMatchObject({
    url: "chalkline://app/games/game-1",
    props: { away: { name: "LSU" }, home: { name: "Texas" }, scorebug: { status: "Top 5th" } },
  });
});

test("with Live Activities off, a hint opens the system's settings", async () => {
  widgetKit.areActivitiesEnabled = false;
  await startActivity();
  expect(screen.getByText("Live Activities are off")).toBeOnTheScreen();
  await pressButton("Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("registers the push token once, in the format that the server accepts", async () => {
  const { activity, fakeApi } = await startActivity();
  await issueToken(activity);
  await advanceTime(MINUTE_MS);
  const registrations = listBodies(fakeApi, "PUT").map((body) =>
    activityRegistrationSchema.parse(body),
  );
  expect(registrations).toMatchObject([{ token: TOKEN, gameId: "game-1" }]);
});

test("registers a token that replaces the first", async () => {
  const { activity, fakeApi } = await startActivity();
  await issueToken(activity, "aa");
  await issueToken(activity, "bb");
  expect(listBodies(fakeApi, "PUT")).toMatchObject([{ token: "aa" }, { token: "bb" }]);
});

test("retries a registration that failed", async () => {
  const { activity, fakeApi, store } = await startActivity();
  fakeApi.setFailure("network");
  await issueToken(activity);
  fakeApi.setFailure(null);
  await advanceTime(MINUTE_MS);
  expect(selectPins(store.getState())[0].activity.registration.token).toBe(TOKEN);
});

test("the open app updates the activity", async () => {
  const { activity, fakeApi } = await startActivity();
  await pollChangedGame(fakeApi, { homeRuns: 3 });
  expect(activity.props.scorebug.scores).toEqual({ away: "1", home: "3" });
});

test.each([
  [false, 2],
  [true, 10],
])(
  "with isPushEnabled %s, the activity turns stale after %i minutes",
  async (isPushEnabled, minutes) => {
    const { activity } = await startActivity({ isPushEnabled });
    await issueToken(activity);
    expect(Math.round((activity.staleDate - Date.now()) / MINUTE_MS)).toBe(minutes);
  },
);

test.each([
  ["final", "Final/5"],
  ["postponed", "Postponed"],
  ["cancelled", "Cancelled"],
])("a %s game ends the activity, with its dismissal 15 minutes later", async (status, label) => {
  const { activity, fakeApi } = await startActivity();
  const { updatedAt } = await pollChangedGame(fakeApi, { status });
  expect(activity).toMatchObject({
    props: { scorebug: { status: label } },
    dismissalPolicy: { after: new Date(Date.parse(updatedAt) + 15 * MINUTE_MS) },
  });
});

test("a second press removes the activity and its token", async () => {
  const { activity, fakeApi } = await startActivity();
  await issueToken(activity);
  await pressButton(/Unpin this game/);
  expect(activity.dismissalPolicy).toBe("immediate");
  expect(listBodies(fakeApi, "DELETE")).toEqual([{ token: TOKEN }]);
});

test("the activity of a voided game ends at once", async () => {
  const { activity, fakeApi } = await startActivity();
  fakeApi.setGames([]);
  await advanceTime(MINUTE_MS);
  expect(activity.dismissalPolicy).toBe("immediate");
});

test("an activity dismissed on the lock screen unpins the game", async () => {
  const { activity } = await startActivity();
  await activity.end("immediate");
  await advanceTime(MINUTE_MS);
  expect(screen.getByRole("button", { name: "Pin this game" })).toBeOnTheScreen();
});

test("after a restart, the stored pin updates its existing activity", async () => {
  const { store } = await startActivity();
  const restartedStore = createTestStore(createFakeApi({ games: [buildGame({ homeRuns: 7 })] }));
  restartedStore.dispatch(gamePinned(selectPins(store.getState())[0]));
  await startDevice(restartedStore);
  expect(widgetKit.activities).toMatchObject([{ props: { scorebug: { scores: { home: "7" } } } }]);
});

test("a fourth pin replaces the oldest", async () => {
  const store = createTestStore();
  await startDevice(store);
  const teams = { away: buildTeam("lsu", "LSU"), home: buildTeam("texas", "Texas") };
  for (const id of ["a", "b", "c", "d"]) await store.dispatch(pinGame(buildGame({ id }), teams));
  await advanceTime();
  const policies = widgetKit.activities.map((activity) => activity.dismissalPolicy);
  expect(policies).toEqual(["immediate", null, null, null]);
});
