import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { AdminPlayerMergeScreen } from "./AdminPlayerMergeScreen";

const TEAM_ID = "baseball-texas";
const SUGGESTION = {
  teamId: TEAM_ID,
  keptId: "1",
  keptName: "Samuel Doe",
  duplicateId: "2",
  duplicateName: "Sam Doe",
};

function buildPlayerDetail(id, name) {
  return {
    player: { id, name, teamId: TEAM_ID, number: "4", verified: false },
    seasons: [],
    gameLog: [],
  };
}

async function chooseSuggestion(mergeReply = null) {
  const view = renderAdminScreen(AdminPlayerMergeScreen, {
    "GET /admin/players/duplicates": { suggestions: [SUGGESTION] },
    "GET /players/1": buildPlayerDetail("1", "Samuel Doe"),
    "GET /players/2": buildPlayerDetail("2", "Sam Doe"),
    "POST /admin/players/merge": mergeReply,
  });
  fireEvent.press(await screen.findByText("Samuel Doe and Sam Doe"));
  return view;
}

async function confirmMerge() {
  fireEvent.press(await screen.findByText("Merge pages"));
  fireEvent.press(screen.getByText("Merge"));
}

test("merges a suggested pair", async () => {
  const { listWrites } = await chooseSuggestion();
  await confirmMerge();
  await screen.findByText("Merged into Samuel Doe");
  expect(listWrites()).toMatchObject([{ body: { keptId: "1", duplicateId: "2" } }]);
});

test("keeps the other page after Swap", async () => {
  const { listWrites } = await chooseSuggestion();
  fireEvent.press(screen.getByText("Swap"));
  await confirmMerge();
  await screen.findByText("Merged into Sam Doe");
  expect(listWrites()).toMatchObject([{ body: { keptId: "2", duplicateId: "1" } }]);
});

test("shows why a merge is refused", async () => {
  await chooseSuggestion(buildErrorReply(409, "They are two players."));
  await confirmMerge();
  expect(await screen.findByText("They are two players.")).toBeOnTheScreen();
});
