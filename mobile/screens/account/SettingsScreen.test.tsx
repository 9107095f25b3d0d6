import { act, fireEvent, screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";

import { draftChanged } from "@/slices/drafts";
import { changeAccepted } from "@/slices/followQueue";
import { followTarget } from "@/slices/follows";
import { selectCurrentUser, signedIn } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { FAN } from "../../../test/native/syncState";
import { SettingsScreen } from "./SettingsScreen";

test.each([
  ["Dark", "light"],
  ["Cream", "dark"],
])("choosing %s gives the status bar %s content", async (name, expectedStyle) => {
  renderScreen(SettingsScreen);
  fireEvent.press(await screen.findByRole("radio", { name }));
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe(expectedStyle);
});

test("sign-out asks first when a follow is unsent", async () => {
  const follow = followTarget({ targetType: "team", targetId: "baseball-lsu", name: "LSU" });
  const { store } = renderScreen(SettingsScreen, { actions: [signedIn(FAN), follow] });
  fireEvent.press(await screen.findByText("Sign out"));
  await screen.findByText("Sign out now?");
  expect(selectCurrentUser(store.getState())).toEqual(FAN);
});

test("the sign-out question stays when the follow syncs", async () => {
  const follow = followTarget({ targetType: "team", targetId: "baseball-lsu", name: "LSU" });
  const { store } = renderScreen(SettingsScreen, { actions: [signedIn(FAN), follow] });
  fireEvent.press(await screen.findByText("Sign out"));
  const [{ id }] = store.getState().followQueue.queuedChanges;
  await act(async () => store.dispatch(changeAccepted({ id, follows: [] })));
  expect(screen.getByText(/Your changes are saved now/)).toBeOnTheScreen();
});

test("sign-out asks first when an article is unsaved", async () => {
  const saved = { title: "", body: "", version: 0 };
  const edit = draftChanged({ key: "article:new", saved, changes: { title: "Opening day" } });
  renderScreen(SettingsScreen, { actions: [signedIn({ ...FAN, role: "admin" }), edit] });
  fireEvent.press(await screen.findByText("Sign out"));
  expect(await screen.findByText(/unsaved changes in Admin/)).toBeOnTheScreen();
});

test("a failed deletion says so and keeps the user signed in", async () => {
  const { store, fakeApi } = renderScreen(SettingsScreen, { actions: [signedIn(FAN)] });
  fakeApi.setFailure("network");
  fireEvent.press(await screen.findByText("Delete account"));
  fireEvent.press(await screen.findByText("Delete forever"));
  await screen.findByText(/Can’t reach Chalkline/);
  expect(selectCurrentUser(store.getState())).toEqual(FAN);
});
