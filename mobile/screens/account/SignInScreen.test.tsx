import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { SignInScreen } from "./SignInScreen";

jest.useFakeTimers();

let fakeApi;

beforeEach(async () => {
  ({ fakeApi } = renderScreen(SignInScreen));
  fakeApi.setResponse("POST /auth/code", { expiresInSeconds: 600, resendAfterSeconds: 30 });
  fakeApi.setResponse("POST /auth/verify", buildErrorReply(400, "Wrong code.", "wrong_code"));
  await screen.findByLabelText("Email");
});

async function submitEmail(email = "fan@example.com") {
  fireEvent.changeText(await screen.findByLabelText("Email"), email);
  fireEvent.press(screen.getByRole("button", { name: "Send code" }));
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText("6-digit code"), text);
}

test("an invalid address shows an error and sends nothing", async () => {
  await submitEmail("fan@");
  await screen.findByText("Enter a valid email address.");
  expect(fakeApi.requests).toEqual([]);
});

test.each(["042917", "042 917", "Use 042917 within 10 minutes"])(
  "entering %j submits its six digits",
  async (text) => {
    await submitEmail(" Fan@Example.com ");
    await enterCode(text);
    await screen.findByText("Wrong code.");
    expect(fakeApi.requests.at(-1).body).toEqual({ email: "fan@example.com", code: "042917" });
  },
);

test("a code that did not reach the server stays, ready to send again", async () => {
  await submitEmail();
  await screen.findByText("Check your email");
  fakeApi.setFailure("network");
  await enterCode("042917");
  await screen.findByText(/Can’t reach Chalkline/);
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("042917");
  expect(screen.getByRole("button", { name: "Verify" })).toBeEnabled();
});

test("a new code can be requested after the 30 s countdown", async () => {
  await submitEmail();
  await screen.findByText("Send a new code in 0:30");
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByText("Send a new code"));
  expect(await screen.findByText("We sent a new code.")).toBeOnTheScreen();
});

test("an address that was just sent a code goes on to the code boxes", async () => {
  fakeApi.setResponse("POST /auth/code", buildErrorReply(429, "Wait.", "resend_too_soon"));
  await submitEmail();
  expect(await screen.findByLabelText("6-digit code")).toBeOnTheScreen();
});

test("an address over the send limit can go on with a backup code", async () => {
  fakeApi.setResponse("POST /auth/code", buildErrorReply(429, "Too many.", "too_many_codes"));
  await submitEmail();
  fireEvent.press(await screen.findByText("Use a backup code"));
  fireEvent.changeText(screen.getByLabelText("Backup code"), "bcdf-ghjk-lmnp-qrst");
  fireEvent.press(screen.getByText("Verify"));
  await screen.findByText("Wrong code.");
  expect(fakeApi.requests.at(-1).body).toEqual({
    email: "fan@example.com",
    code: "BCDFGHJKLMNPQRST",
  });
});
