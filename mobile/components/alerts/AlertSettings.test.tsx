import notifee from "@notifee/react-native";
import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { AlertSettings } from "@/components/alerts/AlertSettings";
import { signedIn } from "@/slices/session";

import { advanceTime, setNotificationPermission } from "../../../test/native/device";
import { renderScreen } from "../../../test/native/renderScreen";
import { buildSyncState, FAN } from "../../../test/native/syncState";

/** The native switch takes `value` on iOS and `on` on Android. */
function isScoringOn() {
  const { value, on } = screen.getByLabelText("Scoring").props;
  return value ?? on;
}

async function enableScoring(failure = null) {
  const { fakeApi } = renderScreen(AlertSettings, { actions: [signedIn(FAN)] });
  fakeApi.setResponse("PATCH /me/alerts", buildSyncState({ enabledKinds: ["scoring"] }).alerts);
  fakeApi.setFailure(failure);
  fireEvent(screen.getByLabelText("Scoring"), "valueChange", true);
  await advanceTime();
  return fakeApi;
}

test("a guest is led to sign-in", async () => {
  const { getCurrentRoute } = renderScreen(AlertSettings);
  fireEvent.press(screen.getByText("Get alerts for your teams"));
  await advanceTime();
  expect(getCurrentRoute().name).toBe("SignIn");
});

test("turning a toggle on saves it to the account", async () => {
  const fakeApi = await enableScoring();
  expect(fakeApi.requests).toMatchObject([{ body: { kind: "scoring", enabled: true } }]);
  expect(isScoringOn()).toBe(true);
});

test("turning a toggle on asks for permission", async () => {
  await enableScoring();
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
});

test("a toggle that cannot be saved turns back and says why", async () => {
  await enableScoring("network");
  expect(isScoringOn()).toBe(false);
  expect(screen.getByText(/That alert wasn’t changed\. Can’t reach Chalkline/)).toBeOnTheScreen();
});

test("after a denied permission, a row opens the system's settings", async () => {
  setNotificationPermission(false);
  await enableScoring();
  fireEvent.press(screen.getByText("Allow notifications"));
  await advanceTime();
  expect(Linking.openSettings).toHaveBeenCalled();
});
