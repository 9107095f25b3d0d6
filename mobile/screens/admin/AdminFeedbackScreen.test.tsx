import { fireEvent, screen } from "@testing-library/react-native";

import { signedIn } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { FAN } from "../../../test/native/syncState";
import { createFakeApi } from "../../../test/support/fakeApi";
import { AdminFeedbackScreen } from "./AdminFeedbackScreen";

const ENTRY = {
  id: 1,
  text: "Add fall ball.",
  email: null,
  status: "open",
  createdAt: "2025-03-01T20:00:00Z",
};

test("a failed archive says so and keeps the feedback listed", async () => {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /admin/feedback", { feedback: [ENTRY], nextOffset: null });
  renderScreen(AdminFeedbackScreen, { fakeApi, actions: [signedIn({ ...FAN, role: "admin" })] });
  const archiveButton = await screen.findByText("Archive");

  fakeApi.setFailure("network");
  fireEvent.press(archiveButton);

  await screen.findByText(/Can’t reach Chalkline/);
  expect(screen.getByText(ENTRY.text)).toBeOnTheScreen();
});
