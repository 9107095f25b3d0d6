import { fireEvent, screen } from "@testing-library/react-native";

import { signedIn } from "@/slices/session";

import { renderScreen } from "../../../test/native/renderScreen";
import { buildErrorReply, createFakeApi } from "../../../test/support/fakeApi";
import { AdminPollScreen } from "./AdminPollScreen";

const ADMIN = { id: "1", email: "admin@example.com", role: "admin", theme: "system" };
const POLL_TEXT = "1. texas\n2. Tenessee";
const PREVIEW = {
  lines: [
    { lineNumber: 1, text: "1. texas", status: "ranked", rank: 1, teamId: "baseball-texas" },
    { lineNumber: 2, text: "2. Tenessee", status: "invalid", reason: "No such team." },
  ],
};

async function renderPollForm() {
  const fakeApi = createFakeApi();
  fakeApi.setResponse("GET /rankings", {
    season: 2025,
    hasPreviousWeek: false,
    pollName: "Media",
    date: "2025-03-03",
    rankings: [],
  });
  fakeApi.setResponse("POST /admin/polls/preview", PREVIEW);
  fakeApi.setResponse("POST /admin/polls", buildErrorReply(400, "Line 2 is wrong."));
  renderScreen(AdminPollScreen, { fakeApi, actions: [signedIn(ADMIN)] });
  await screen.findByDisplayValue("Media");
  return fakeApi;
}

test("the preview shows how each pasted line was understood", async () => {
  await renderPollForm();
  fireEvent.changeText(screen.getByLabelText("Ranked teams"), POLL_TEXT);
  expect(await screen.findByText("Texas")).toBeOnTheScreen();
  expect(screen.getByText("No such team.")).toBeOnTheScreen();
});

test("publishing without any text shows the field's error", async () => {
  await renderPollForm();
  fireEvent.press(screen.getByText("Publish poll"));
  expect(await screen.findByText("Paste the poll, one team a line.")).toBeOnTheScreen();
});

test("a rejected poll shows the reason and keeps the text", async () => {
  await renderPollForm();
  fireEvent.changeText(screen.getByLabelText("Ranked teams"), POLL_TEXT);
  fireEvent.press(screen.getByText("Publish poll"));
  expect(await screen.findByText("Line 2 is wrong.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ranked teams")).toHaveProp("value", POLL_TEXT);
});

test("replaces a date's poll only after a confirmation", async () => {
  const fakeApi = await renderPollForm();
  fakeApi.setResponse("POST /admin/polls", ({ body }) =>
    body.replace ? PREVIEW : buildErrorReply(409, "Media is already published.", "poll_exists"),
  );
  fireEvent.changeText(screen.getByLabelText("Ranked teams"), POLL_TEXT);
  fireEvent.press(screen.getByText("Publish poll"));
  fireEvent.press(await screen.findByText("Replace poll"));
  expect(await screen.findByText("Poll published")).toBeOnTheScreen();
});

test.each([
  [25, "26 teams, with a tie at 25"],
  [22, "26 teams, not 25"],
])("a 26th team of rank %i reads %j", async (extraRank, label) => {
  const fakeApi = await renderPollForm();
  const lines = Array.from({ length: 26 }, (_, index) => ({
    ...PREVIEW.lines[0],
    lineNumber: index + 1,
    rank: index < 25 ? index + 1 : extraRank,
  }));
  fakeApi.setResponse("POST /admin/polls/preview", { lines });
  fireEvent.changeText(screen.getByLabelText("Ranked teams"), POLL_TEXT);
  expect(await screen.findByText(label)).toBeOnTheScreen();
});
