import { act, fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildGame } from "../../../test/support/apiFixtures";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { AdminUploadScreen } from "./AdminUploadScreen";

jest.mock("expo-document-picker", () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: "file:///cache/game.xml", name: "game.xml" }] }),
}));
jest.mock("@/services/readPickedFile", () => ({ readPickedFile: async () => new ArrayBuffer(8) }));

const UPLOAD_LABEL = "Upload 1 baseball file";

async function uploadFile(reply) {
  renderAdminScreen(
    AdminUploadScreen,
    { "POST /admin/press-box-files": reply },
    { games: [buildGame({ status: "final" })] },
  );
  for (const label of ["Choose press-box files", UPLOAD_LABEL]) {
    const button = await screen.findByText(label);
    await act(async () => fireEvent.press(button));
  }
}

test("shows the game that a file became", async () => {
  await uploadFile({ results: [{ gameId: "game-1", outcome: "applied", reason: null }] });
  expect(await screen.findByText(/LSU 1, Texas 2, Final/)).toBeOnTheScreen();
});

test("shows why a file is rejected", async () => {
  await uploadFile({
    results: [{ gameId: "game-1", outcome: "rejected", reason: "A final game stays final." }],
  });
  expect(await screen.findByText("A final game stays final.")).toBeOnTheScreen();
});

test("keeps a file ready when the server is down", async () => {
  await uploadFile(buildErrorReply(503, "Try again soon."));
  await screen.findByText("Try again soon.");
  expect(screen.getByRole("button", { name: UPLOAD_LABEL })).toBeEnabled();
});
