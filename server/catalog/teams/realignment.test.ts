import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { runTransaction } from "../../platform/database/transaction";
import { setConferenceMemberships } from "./memberships";

const feed = useFeedFixture();

/** Maps the id of each Division I team to the name of its conference. */
async function getConferenceNames(sport, season) {
  const { teams, conferences } = await feed.server.getJson(
    `/teams?sport=${sport}&season=${season}`,
  );
  const findName = (id) => conferences.find((conference) => conference.id === id)?.name ?? null;
  return Object.fromEntries(
    teams.filter((team) => team.divisionOne).map((team) => [team.id, findName(team.conferenceId)]),
  );
}

async function listConferenceHistory(teamId) {
  const [sport] = teamId.split("-");
  const seasons = [2025, 2026, 2027].map((season) => getConferenceNames(sport, season));
  return (await Promise.all(seasons)).map((names) => names[teamId]);
}

test.each([
  ["a team that moves", "baseball-oregon-st", [null, null, "Pac-12"]],
  ["a renamed conference", "softball-iona", ["MAAC", "MAAC", "Metro"]],
  ["a newcomer", "softball-west-florida", [undefined, undefined, "ASUN"]],
  ["a dropped program", "softball-cleveland-st", ["Horizon", undefined, undefined]],
])("each season keeps its own conference for %s", async (_description, teamId, expectedNames) => {
  expect(await listConferenceHistory(teamId)).toEqual(expectedNames);
});

test.skipIf(!hasSharedFiles)(
  "the directory has every published move of 2026 and 2027",
  async () => {
    const moves = parse(readFileSync(getSharedPath("published/realignment.csv")), {
      columns: true,
    });
    for (const { season, sport, slug, conference } of moves) {
      const names = await getConferenceNames(sport, season);
      expect(names[`${sport}-${slug}`] ?? "none", `${sport}-${slug} in ${season}`).toBe(conference);
    }
  },
);

test("a conference's old and new names are one conference", async () => {
  const memberships = [
    { teamId: "baseball-rice", conferenceName: "WAC" },
    { teamId: "baseball-tulane", conferenceName: "UAC" },
  ];
  await runTransaction(feed.server.context, (transaction) =>
    setConferenceMemberships(transaction, { sport: "baseball", season: 2030, memberships }),
  );
  const { teams } = await feed.server.getJson("/teams?sport=baseball&season=2030");
  const movedTeams = teams.filter(({ id }) => memberships.some(({ teamId }) => teamId === id));
  expect(movedTeams.map((team) => team.conferenceId)).toEqual(["baseball-wac", "baseball-wac"]);
});
