import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { buildPlayer, buildPlayerDetail } from "../../../test/support/seasonFixtures";
import { AdminPlayerMergeScreen } from "./AdminPlayerMergeScreen";

const TEAM_ID = "baseball-texas";
const PAIR = { keptId: "1", keptName: "Samuel Doe", duplicateId: "2", duplicateName: "Sam Doe" };

function buildPage(id, name, teamId = TEAM_ID) {
  return buildPlayerDetail(buildPlayer({ id, name, teamId }), [{ batting: { AB: 4, H: 1 } }]);
}

function renderTools(responses) {
  return renderAdminScreen(AdminPlayerMergeScreen, {
    "GET /admin/players/duplicates": {
      suggestions: [{ ...PAIR, teamId: TEAM_ID, season: 2025, formerTeamId: null }],
      nextOffset: null,
    },
    "GET /players/1": buildPage("1", "Samuel Doe"),
    "GET /players/2": buildPage("2", "Sam Doe"),
    "POST /admin/players/merge": null,
    ...responses,
  });
}

async function pressInOrder(...texts) {
  for (const text of texts) fireEvent.press(await screen.findByText(text));
}

test("merges a suggested pair", async () => {
  const { listWrites } = renderTools();
  await pressInOrder("Samuel Doe and Sam Doe", "Merge pages", "Merge");
  await screen.findByText("Merged into Samuel Doe");
  expect(listWrites()).toMatchObject([{ body: { keptId: "1", duplicateId: "2" } }]);
});

test("keeps the other page after Swap", async () => {
  const { listWrites } = renderTools();
  await pressInOrder("Samuel Doe and Sam Doe", "Swap", "Merge pages", "Merge");
  await screen.findByText("Merged into Sam Doe");
  expect(listWrites()).toMatchObject([{ body: { keptId: "2", duplicateId: "1" } }]);
});

test("shows why a merge is rejected", async () => {
  renderTools({ "POST /admin/players/merge": buildErrorReply(409, "They are two players.") });
  await pressInOrder("Samuel Doe and Sam Doe", "Merge pages", "Merge");
  expect(await screen.findByText("They are two players.")).toBeOnTheScreen();
});

test("warns before merging players of two teams in one season", async () => {
  const { listWrites } = renderTools({
    "GET /players/2": buildPage("2", "Sam Doe", "baseball-lsu"),
  });
  await pressInOrder("Samuel Doe and Sam Doe", "Merge pages");
  expect(screen.getByText(/They were on different teams/)).toBeOnTheScreen();
  await pressInOrder("Merge anyway");
  await screen.findByText("Merged into Samuel Doe");
  expect(listWrites()).toMatchObject([{ body: { allowTwoTeams: true } }]);
});

test("keeps a suggested pair apart", async () => {
  const { listWrites } = renderTools({ "POST /admin/players/distinct": null });
  await pressInOrder("Samuel Doe and Sam Doe", "Keep apart");
  await screen.findByText("These two won’t be suggested again");
  expect(listWrites()).toMatchObject([{ body: { keptId: "1", duplicateId: "2" } }]);
});

test("undoes a merge from the history", async () => {
  renderTools({
    "GET /admin/players/merges": {
      merges: [
        { ...PAIR, teamId: TEAM_ID, isAutomatic: true, mergedAt: "2025-03-01T20:00:00.000Z" },
      ],
      nextOffset: null,
    },
    "DELETE /admin/players/merges/2": null,
  });
  await pressInOrder("History", "Undo", "Undo merge");
  expect(await screen.findByText("Sam Doe has a page again")).toBeOnTheScreen();
});

test("renames a player", async () => {
  const players = [buildPlayer({ id: "2", name: "Sam Doe", season: 2025 })];
  const { listWrites } = renderTools({
    "GET /search": { teams: [], players, hasMoreTeams: false, hasMorePlayers: false },
    "PUT /admin/players/2/name": null,
  });
  await pressInOrder("Rename", "Choose a player");
  fireEvent.changeText(screen.getByLabelText("Search players"), "doe");
  await pressInOrder("Sam Doe", "Change name");
  fireEvent.changeText(screen.getByLabelText("Full name"), "Sam Dough");
  await pressInOrder("Save name");
  await screen.findByText("Name saved");
  expect(listWrites()).toMatchObject([{ body: { name: "Sam Dough" } }]);
});
