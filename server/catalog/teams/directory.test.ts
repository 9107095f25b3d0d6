import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import { describe, expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { runTransaction } from "../../platform/database/transaction";
import { setConferenceMemberships } from "./memberships";
import { storeTeams } from "./storeTeams";
import { loadTeamIndex } from "./teamIndex";

const feed = useFeedFixture();

const getDirectory = (sport, season = 2025) =>
  feed.server.getJson(`/teams?sport=${sport}&season=${season}`);
const findTeam = async (id, season) =>
  (await getDirectory("baseball", season)).teams.find((team) => team.id === id);
const resolveVisitor = async (away) => (await feed.getGame(await feed.postGame({ away }))).awayId;

describe("after migration", () => {
  test.each([
    ["baseball", 307, 29],
    ["softball", 309, 31],
  ])("%s has %i teams in %i conferences", async (sport, teamCount, conferenceCount) => {
    const { teams, conferences } = await getDirectory(sport);
    expect(teams.filter((team) => team.divisionOne)).toHaveLength(teamCount);
    expect(conferences).toHaveLength(conferenceCount);
  });

  test("an independent team has no conference", async () => {
    expect((await findTeam("baseball-oregon-st")).conferenceId).toBeNull();
  });

  test.skipIf(!hasSharedFiles).each(["baseball", "softball"])(
    "every real %s name and alias of 2025 finds its team alone",
    async (sport) => {
      const index = await loadTeamIndex(feed.server.context.database);
      for (const team of parse(readFileSync(getSharedPath("season-2025", sport, "teams.csv")), {
        columns: true,
      })) {
        for (const name of [team.slug, team.name, ...team.aliases.split("|").filter(Boolean)]) {
          expect(index.findTeams(sport, name), name).toMatchObject([{ slug: team.slug }]);
        }
      }
    },
  );
});

test("a conference holds from its season until a later one replaces it", async () => {
  const memberships = [{ teamId: "baseball-rice", conferenceName: "Big 12" }];
  for (const season of [2023, 2027]) {
    await runTransaction(feed.server.context, (transaction) =>
      setConferenceMemberships(transaction, { sport: "baseball", season, memberships }),
    );
  }
  const teams = await Promise.all(
    [2022, 2024, 2025, 2028].map((season) => findTeam("baseball-rice", season)),
  );
  expect(teams.map((team) => team.conferenceId)).toEqual([
    "baseball-the-american",
    "baseball-big-12",
    "baseball-the-american",
    "baseball-big-12",
  ]);
});

describe("team names in a feed", () => {
  test.each([
    ["OHIO STATE", "baseball-ohio-st"],
    ["Ohio St. Buckeyes", "baseball-ohio-st"],
    ["Miami (OH)", "baseball-miami-oh"],
    ["Saint John’s", "baseball-st-johns-ny"],
    ["baseball-lsu", "baseball-lsu"],
  ])("%s is %s", async (name, teamId) => {
    expect(await resolveVisitor(name)).toBe(teamId);
  });

  test("an abbreviation matches no Division I team", async () => {
    expect(await findTeam(await resolveVisitor("WSU"))).toMatchObject({
      name: "WSU",
      divisionOne: false,
    });
  });

  test("an unknown opponent has a page", async () => {
    const { team } = await feed.server.getJson(`/teams/${await resolveVisitor("Wash. & Jeff.")}`);
    expect(team).toMatchObject({ id: "baseball-wash-jeff", name: "Wash. & Jeff." });
  });

  test("a rejected game creates no opponent", async () => {
    const checksum = await feed.hashStoredData();
    expect((await feed.postGame({ away: "Nowhere Tech", status: "final" })).outcome).toBe(
      "rejected",
    );
    expect(await feed.hashStoredData()).toEqual(checksum);
  });

  test("a name that matches several teams is rejected, naming them", async () => {
    const teams = ["Auburn", "Clemson"].map((name) => ({
      slug: name.toLowerCase(),
      name,
      aliases: ["Tigers"],
    }));
    await runTransaction(feed.server.context, (transaction) =>
      storeTeams(transaction, "baseball", teams),
    );
    expect((await feed.postGame({ away: "Tigers" })).reason).toBe(
      '"Tigers" matches several teams: Auburn (baseball-auburn), Clemson (baseball-clemson).',
    );
  });

  test("an unknown opponent is one team with or without a rank and a note", async () => {
    expect(await resolveVisitor("No. 3 Lemuria (DH)")).toBe("baseball-lemuria");
  });

  test("TBA is no team", async () => {
    expect(await feed.postGame({ away: "TBA" })).toMatchObject({
      outcome: "rejected",
      reason: expect.stringContaining('"TBA" is no team'),
    });
  });

  test("a team cannot play itself", async () => {
    expect((await feed.postGame({ away: "Texas Longhorns" })).outcome).toBe("rejected");
  });
});
