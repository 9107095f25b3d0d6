import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { signedIn, syncReceived } from "@/slices/session";

import { renderScreen } from "../../test/native/renderScreen";
import { buildSyncState, FAN } from "../../test/native/syncState";
import { buildGame } from "../../test/support/apiFixtures";
import { createFakeApi } from "../../test/support/fakeApi";
import { FollowingScreen } from "./FollowingScreen";

function renderFollowing(syncState, failure = null) {
  const fakeApi = createFakeApi();
  const games = [{ teamId: "baseball-lsu", game: buildGame() }];
  const line = { batting: { AB: 3, H: 2, HR: 1 }, pitching: null, decision: null };
  const playerGames = [{ playerId: "8", ...games[0], ...line }];
  fakeApi.setResponse("GET /follows/games", { games, playerGames });
  fakeApi.setFailure(failure);
  renderScreen(FollowingScreen, { fakeApi, actions: [signedIn(FAN), syncReceived(syncState)] });
}

async function swipeOnlyTeam(gesture) {
  renderFollowing(buildSyncState({ teamIds: ["baseball-lsu"] }));
  await screen.findByText("LSU");
  await act(async () => fireGestureHandler(getByGestureTestId("unfollow-swipe"), [gesture]));
}

test("a guest is asked to sign in", async () => {
  const { getCurrentRoute } = renderScreen(FollowingScreen);
  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  expect(getCurrentRoute().name).toBe("SignIn");
});

test("a team with a live game is listed first", async () => {
  renderFollowing(buildSyncState({ teamIds: ["baseball-duke", "baseball-lsu"] }));
  await screen.findByText("Top 5th");
  await screen.findByText("LSU");
  expect(screen.getAllByLabelText(/^Unfollow/)[0]).toHaveAccessibleName("Unfollow LSU");
});

test("a verified player is listed with the check", async () => {
  const player = { name: "Al Pérez", verified: true, teamId: "softball-lsu", number: "4" };
  const follows = [{ targetType: "player", targetId: "7", player }];
  renderFollowing({ ...buildSyncState(), follows });
  await screen.findByText("LSU softball · #4");
  expect(screen.getByLabelText("Verified")).toBeOnTheScreen();
});

test("a player's row shows today's line", async () => {
  const player = { name: "Sam Doe", teamId: "baseball-lsu" };
  renderFollowing({
    ...buildSyncState(),
    follows: [{ targetType: "player", targetId: "8", player }],
  });
  expect(await screen.findByText("2-for-3, 1 HR")).toBeOnTheScreen();
});

test("follows are listed when their games cannot be loaded", async () => {
  renderFollowing(buildSyncState({ teamIds: ["baseball-duke"] }), "network");
  await screen.findByText(/Can’t load these teams’ games/);
  expect(screen.getByText("Duke")).toBeOnTheScreen();
});

test.each([
  ["a long swipe", { translationX: -150, velocityX: 0 }],
  ["a flick", { translationX: -40, velocityX: -900 }],
])("%s unfollows with an Undo toast", async (_name, gesture) => {
  await swipeOnlyTeam(gesture);
  await screen.findByText("Unfollowed LSU");
  expect(screen.queryByLabelText("Unfollow LSU")).toBeNull();
});

test("a short swipe keeps the follow", async () => {
  await swipeOnlyTeam({ translationX: -40, velocityX: 0 });
  expect(screen.getByLabelText("Unfollow LSU")).toBeOnTheScreen();
});
