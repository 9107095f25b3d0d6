import { fireEvent, screen } from "@testing-library/react-native";

import { feedbackDraftChanged } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { FeedbackScreen } from "./FeedbackScreen";

async function submitFeedback(text) {
  fireEvent.changeText(await screen.findByLabelText("Your feedback"), text);
  fireEvent.press(screen.getByText("Send feedback"));
}

test("text over 2,000 characters is refused and kept whole", async () => {
  const { fakeApi } = renderScreen(FeedbackScreen);
  await submitFeedback("a".repeat(2001));
  await screen.findByText("Feedback can be up to 2,000 characters.");
  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  expect(fakeApi.requests).toEqual([]);
});

test("an unsent draft returns when the screen is opened again", async () => {
  renderScreen(FeedbackScreen, { actions: [feedbackDraftChanged("Half a thought")] });
  expect(await screen.findByLabelText("Your feedback")).toHaveDisplayValue("Half a thought");
});

test("sending feedback clears the draft", async () => {
  const { store, fakeApi } = renderScreen(FeedbackScreen);
  fakeApi.setResponse("POST /feedback", { feedback: { id: 1 } });
  await submitFeedback("Add fall ball.");
  await screen.findByText("Thanks for your feedback");
  expect(store.getState().session.feedbackDraft).toBe("");
});
