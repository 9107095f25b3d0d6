import { fireEvent, screen } from "@testing-library/react-native";

import { renderAdminScreen } from "../../../test/native/renderAdminScreen";
import { buildErrorReply } from "../../../test/support/fakeApi";
import { AdminTeamNamesScreen } from "./AdminTeamNamesScreen";

const TEAM = {
  id: "baseball-horns",
  name: "Horns",
  isConfirmed: false,
  gameCount: 2,
  latestDate: "2025-03-01",
  latestOpponentId: "baseball-lsu",
};

async function mapToTexas(reply) {
  const view = renderAdminScreen(AdminTeamNamesScreen, {
    "GET /admin/team-names": { teams: [TEAM] },
    "POST /admin/team-names/baseball-horns/map": reply,
  });
  fireEvent.press(await screen.findByLabelText("Map Horns"));
  fireEvent.press(await screen.findByText("Texas"));
  fireEvent.press(screen.getByText("Map name"));
  return view;
}

test("maps a name to the chosen team", async () => {
  const { listWrites } = await mapToTexas({ movedGameCount: 2, mergedGameCount: 1 });
  await screen.findByText("Moved 2 games to Texas, merging 1 duplicate");
  expect(listWrites()).toMatchObject([{ body: { teamId: "baseball-texas" } }]);
});

test("shows why a mapping is rejected", async () => {
  await mapToTexas(buildErrorReply(409, "They are two teams."));
  expect(await screen.findByText("They are two teams.")).toBeOnTheScreen();
});

test("takes a name out of review once it is marked as not Division I", async () => {
  let isConfirmed = false;
  renderAdminScreen(AdminTeamNamesScreen, {
    "GET /admin/team-names": () => ({ teams: [{ ...TEAM, isConfirmed }] }),
    "POST /admin/team-names/baseball-horns/confirm": () => {
      isConfirmed = true;
    },
  });
  fireEvent.press(await screen.findByText("Not Division I"));
  expect(await screen.findByText("Every name is matched")).toBeOnTheScreen();
});

test("undoes a mapping after a confirmation", async () => {
  const mappedAt = new Date().toISOString();
  let mappings = [
    { id: TEAM.id, name: TEAM.name, teamId: "baseball-texas", movedGameCount: 2, mappedAt },
  ];
  renderAdminScreen(AdminTeamNamesScreen, {
    "GET /admin/team-names": { teams: [] },
    "GET /admin/team-mappings": () => ({ mappings }),
    "DELETE /admin/team-names/baseball-horns/map": () => {
      mappings = [];
    },
  });
  fireEvent.press(await screen.findByText("Mapped"));
  fireEvent.press(await screen.findByText("Undo mapping"));
  fireEvent.press(screen.getByText("Undo"));
  expect(await screen.findByText("None yet")).toBeOnTheScreen();
});
