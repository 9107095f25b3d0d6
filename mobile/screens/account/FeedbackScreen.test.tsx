import { act, fireEvent, screen } from "@testing-library/react-native";

import { feedbackChanged } from "@/slices/forms";
import { applySession } from "@/slices/sessionActions";

import { renderScreen } from "../../../test/native/renderScreen";
import { FAN } from "../../../test/native/syncState";
import { FeedbackScreen } from "./FeedbackScreen";

const RECEIPT = { feedback: { id: 1, text: "Add fall ball.", createdAt: "2025-03-01T18:00:00Z" } };

async function submitFeedback(text) {
  fireEvent.changeText(await screen.findByLabelText("Your feedback"), text);
  fireEvent.press(screen.getByText("Send feedback"));
}

test("text over 2,000 characters is rejected and kept whole", async () => {
  const { fakeApi } = renderScreen(FeedbackScreen);
  await submitFeedback("a".repeat(2001));
  await screen.findByText("Feedback can be up to 2,000 characters.");
  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

test("an unsent draft returns when the screen is opened again", async () => {
  renderScreen(FeedbackScreen, { actions: [feedbackChanged("guestFeedback", "Half a thought")] });
  expect(await screen.findByLabelText("Your feedback")).toHaveDisplayValue("Half a thought");
});

test("sending feedback clears the draft", async () => {
  const { store, fakeApi } = renderScreen(FeedbackScreen);
  fakeApi.setResponse("POST /feedback", RECEIPT);
  await submitFeedback("Add fall ball.");
  await screen.findByText("Thanks for your feedback");
  expect(store.getState().forms.guestFeedback.text).toBe("");
});

test("a retry repeats the idempotency key", async () => {
  const { fakeApi } = renderScreen(FeedbackScreen);
  fakeApi.setResponse("POST /feedback", RECEIPT);
  fakeApi.setFailure("network");
  await submitFeedback("Add fall ball.");
  await screen.findByText(/Not sent/);
  fakeApi.setFailure(null);
  fireEvent.press(screen.getByText("Send feedback"));
  await screen.findByText("Thanks for your feedback");
  const keys = fakeApi.requests.map(({ body }) => body.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test.each([
  ["the same user", { token: "new", user: FAN }, "Private"],
  ["another user", { token: "new", user: { ...FAN, id: "user-2" } }, ""],
  ["a guest", "expired", ""],
])(
  "after a session expires, the open form shows %s only their own text",
  async (_name, session, expected) => {
    const { store } = renderScreen(FeedbackScreen, {
      actions: [applySession({ token: "old", user: FAN })],
    });
    fireEvent.changeText(await screen.findByLabelText("Your feedback"), "Private");
    await act(async () => store.dispatch(applySession("expired")));
    await act(async () => store.dispatch(applySession(session)));
    expect(screen.getByLabelText("Your feedback")).toHaveDisplayValue(expected);
  },
);
