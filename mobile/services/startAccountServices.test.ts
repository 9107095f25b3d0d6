import * as SecureStore from "expo-secure-store";

import { createAppStore } from "@/app/store";
import { accountApi, DELETION_CACHE_KEY } from "@/slices/account";
import { searchResultOpened } from "@/slices/browsing";
import { deviceStateChanged } from "@/slices/device";
import { unfollowStarted } from "@/slices/followQueue";
import { followTarget, selectIsFollowed, unfollowTarget } from "@/slices/follows";
import { feedbackChanged } from "@/slices/forms";
import { selectThemePreference } from "@/slices/preferences";
import { selectCurrentUser, signedIn } from "@/slices/session";
import { chooseTheme, signIn, signOut } from "@/slices/sessionActions";

import { createFakeHttpClient } from "../../test/native/renderScreen";
import { buildSyncState, buildTeamFollow, FAN } from "../../test/native/syncState";
import { buildErrorReply, createFakeApi } from "../../test/support/fakeApi";
import { startAccountServices } from "./startAccountServices";

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn().mockResolvedValue(undefined),
  deleteItemAsync: jest.fn().mockResolvedValue(undefined),
}));

const SESSION = { token: "stored-token", user: FAN };
const LSU = { targetType: "team", targetId: "baseball-lsu", name: "LSU" };
const DUKE = { targetType: "team", targetId: "baseball-duke", name: "Duke" };

let fakeApi;
let httpClient;
let store;

beforeEach(() => {
  fakeApi = createFakeApi();
  httpClient = createFakeHttpClient(fakeApi);
  store = createAppStore(httpClient);
  setAccount(FAN);
  fakeApi.setResponse("PUT /follows", { follows: [] });
  fakeApi.setResponse("DELETE /follows", { follows: [] });
  fakeApi.setResponse("PATCH /me", ({ body }) => {
    const user = { ...FAN, ...body };
    setAccount(user);
    return { user };
  });
});
afterEach(() => {
  jest.clearAllTimers();
  jest.clearAllMocks();
});

/** The account follows LSU. */
function setAccount(user) {
  fakeApi.setResponse("POST /auth/verify", { token: "new-token", user });
  fakeApi.setResponse("GET /me/sync", { ...buildSyncState({ teamIds: [LSU.targetId] }), user });
}

async function startServices(storedSession = SESSION) {
  SecureStore.getItemAsync.mockResolvedValue(storedSession && JSON.stringify(storedSession));
  await startAccountServices(store, httpClient);
  await jest.advanceTimersByTimeAsync(0);
}

async function dispatchAndAdvance(action, durationMs = 0) {
  void store.dispatch(action);
  await jest.advanceTimersByTimeAsync(durationMs);
}

function submitCode() {
  return dispatchAndAdvance(signIn({ email: FAN.email, code: "123456" }));
}

function listFollowRequests() {
  return fakeApi.requests
    .filter(({ path }) => path === "/follows")
    .map(({ method, body }) => `${method} ${body.targetId}`);
}

function findRequestBody(method) {
  return fakeApi.requests.find((request) => request.method === method).body;
}

describe("the session", () => {
  test("sends the stored token as a bearer header", async () => {
    await startServices();
    expect(fakeApi.requests[0].headers.Authorization).toBe("Bearer stored-token");
  });

  test("keeps a new token in the secure store and out of the Redux state", async () => {
    await startServices(null);
    await submitCode();
    expect(SecureStore.setItemAsync.mock.calls[0][1]).toContain("new-token");
    expect(JSON.stringify(store.getState())).not.toContain("new-token");
  });

  test("asks for sign-in after a 401", async () => {
    fakeApi.setFailure(401);
    await startServices();
    expect(store.getState().session).toMatchObject({ user: null, needsSignInPrompt: true });
  });

  test("ignores a late 401 for an earlier token", async () => {
    await startServices();
    let sendResponse;
    fakeApi.setResponse("GET /me", () => new Promise((resolve) => (sendResponse = resolve)));
    const lateRequest = httpClient.get("/me");
    await submitCode();
    sendResponse(buildErrorReply(401));
    await expect(lateRequest).rejects.toThrow();
    expect(selectCurrentUser(store.getState())).toEqual(FAN);
  });

  test("does not ask for sign-in when the poll gets a 401 during account deletion", async () => {
    await startServices();
    fakeApi.setResponse("DELETE /me", () => new Promise(() => undefined));
    fakeApi.setResponse("GET /me/sync", buildErrorReply(401));
    const options = { fixedCacheKey: DELETION_CACHE_KEY };
    await dispatchAndAdvance(accountApi.endpoints.deleteAccount.initiate(undefined, options), 1000);
    expect(store.getState().session.needsSignInPrompt).toBe(false);
  });

  test("starts as a guest when the secure store cannot be read", async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error("The keychain is locked."));
    await startServices();
    expect(selectCurrentUser(store.getState())).toBeNull();
  });

  test("is removed from the device by a sign-out without a network", async () => {
    await startServices();
    fakeApi.setFailure("network");
    await dispatchAndAdvance(signOut());
    expect(SecureStore.deleteItemAsync).toHaveBeenCalled();
    expect(JSON.stringify(store.getState())).not.toMatch(/user-1|fan@example|baseball-lsu/);
  });

  test("leaves no recent search after sign-out", async () => {
    await startServices();
    store.dispatch(searchResultOpened({ type: "team", id: DUKE.targetId, name: DUKE.name }));
    await dispatchAndAdvance(signOut());
    expect(store.getState().browsing.recentResults).toEqual([]);
  });

  test("leaves no recent search after it expires", async () => {
    await startServices();
    fakeApi.setFailure(401);
    await dispatchAndAdvance(searchResultOpened({ type: "team", id: DUKE.targetId }), 1000);
    expect(store.getState().browsing.recentResults).toEqual([]);
  });

  test("leaves nothing of an account that was deleted on another device", async () => {
    await startServices();
    const deletedReply = buildErrorReply(401, "Deleted.", "account_deleted");
    fakeApi.setResponse("PUT /follows", deletedReply);
    store.dispatch(feedbackChanged("accountFeedback", "Private"));
    await dispatchAndAdvance(followTarget(DUKE), 1000);
    expect(JSON.stringify(store.getState())).not.toMatch(/user-1|Private|baseball-(lsu|duke)/);
  });

  test("does not poll in the background", async () => {
    await startServices();
    await dispatchAndAdvance(deviceStateChanged({ isForeground: false }), 60_000);
    expect(fakeApi.requests).toHaveLength(1);
  });
});

describe("the follow queue", () => {
  test("sends an unfollow only when its 4 s are over", async () => {
    await startServices();
    await dispatchAndAdvance(unfollowTarget(LSU), 3999);
    expect(listFollowRequests()).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(listFollowRequests()).toEqual(["DELETE baseball-lsu"]);
  });

  test("gives a second unfollow after Undo a whole window", async () => {
    await startServices();
    await dispatchAndAdvance(unfollowTarget(LSU), 3000);
    await dispatchAndAdvance(followTarget(LSU));
    await dispatchAndAdvance(unfollowTarget(LSU), 3000);
    expect(listFollowRequests()).toEqual([]);
  });

  test("sends an unfollow whose window was open when the app closed", async () => {
    store.dispatch(signedIn(FAN));
    store.dispatch(unfollowStarted({ id: "1", target: LSU, isFollowed: false }));
    await startServices();
    expect(listFollowRequests()).toEqual(["DELETE baseball-lsu"]);
  });

  test("names in an unfollow the revision that the user saw, not a later one", async () => {
    const setRevision = (revision) =>
      fakeApi.setResponse("GET /me/sync", {
        ...buildSyncState(),
        follows: [buildTeamFollow(LSU.targetId, revision)],
      });
    setRevision("first");
    await startServices();
    setRevision("second");
    await dispatchAndAdvance(unfollowTarget(LSU), 4000);
    expect(findRequestBody("DELETE").revisions).toEqual(["first"]);
  });

  test("names in an unfollow the revision of a follow whose response was lost", async () => {
    await startServices();
    fakeApi.setResponse("PUT /follows", buildErrorReply(504));
    await dispatchAndAdvance(followTarget(DUKE));
    await dispatchAndAdvance(unfollowTarget(DUKE), 4000);
    expect(findRequestBody("DELETE").revisions).toEqual([findRequestBody("PUT").revision]);
  });

  test("sends only the last offline intent for each target", async () => {
    await startServices();
    await dispatchAndAdvance(deviceStateChanged({ isOnline: false }));
    await dispatchAndAdvance(followTarget(DUKE));
    await dispatchAndAdvance(unfollowTarget(DUKE), 4000);
    await dispatchAndAdvance(unfollowTarget(LSU), 4000);
    await dispatchAndAdvance(followTarget(DUKE));
    await dispatchAndAdvance(deviceStateChanged({ isOnline: true }));
    expect(listFollowRequests()).toEqual(["DELETE baseball-lsu", "PUT baseball-duke"]);
  });

  test.each([429, 503, "network"])(
    "keeps and retries a follow that fails with %s",
    async (failure) => {
      await startServices();
      fakeApi.setFailure(failure);
      await dispatchAndAdvance(followTarget(DUKE));
      expect(selectIsFollowed(store.getState(), DUKE)).toBe(true);
      fakeApi.setFailure(null);
      await jest.advanceTimersByTimeAsync(5000);
      expect(listFollowRequests()).toEqual(["PUT baseball-duke", "PUT baseball-duke"]);
    },
  );

  test("reverts a follow that the server rejects, with its reason", async () => {
    await startServices();
    fakeApi.setResponse("PUT /follows", buildErrorReply(404, "No such team.", "not_found"));
    await dispatchAndAdvance(followTarget(DUKE));
    expect(selectIsFollowed(store.getState(), DUKE)).toBe(false);
    expect(store.getState().followQueue.refusalMessage).toBe("Couldn’t follow Duke. No such team.");
  });
});

test.each([
  ["system", "cream"],
  ["dark", "dark"],
])("a guest in Cream who signs in to a %s account sees %s", async (theme, expectedTheme) => {
  setAccount({ ...FAN, theme });
  await startServices(null);
  await dispatchAndAdvance(chooseTheme("cream"));
  await submitCode();
  expect(selectThemePreference(store.getState())).toBe(expectedTheme);
});
