import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { DAY_MS } from "@chalkline/core/format/durations";

import { getScoreboardPath, test, TODAY } from "../../../../test/support/nationalFeed";
import { buildScoreboardTeam } from "../../../../test/support/ncaaApiReplies";
import { getSharedPath, hasSharedFiles } from "../../../../test/support/sharedFiles";
import { selectSeasonTeams } from "../../../catalog/teams/seasonTeams";
import { pullScoreboard } from "./pullScoreboard";

/** Maps the slug of each Division I softball team to the id of its conference. */
async function getConferenceIds({ database }, season) {
  const teams = await selectSeasonTeams(database, { sport: "softball", season })
    .select("slug")
    .execute();
  const members = teams.filter((team) => team.divisionOne);
  return Object.fromEntries(members.map((team) => [team.slug, team.conferenceId]));
}

function buildKansas(...conferenceSlugs) {
  const conferences = conferenceSlugs.map((conferenceSeo) => ({ conferenceSeo }));
  return { ...buildScoreboardTeam("kansas", "Kansas"), conferences };
}

test("moves a team to another conference from this season on", async ({ feed, pullContext }) => {
  feed.setScoreboard([{ home: buildKansas("top-25", "sec") }]);
  await pullScoreboard(pullContext, "softball", TODAY);
  expect((await getConferenceIds(pullContext, 2026)).kansas).toBe("softball-sec");
  expect((await getConferenceIds(pullContext, 2025)).kansas).toBe("softball-big-12");
});

test("makes no conference of an unknown slug", async ({ feed, pullContext }) => {
  feed.setScoreboard([{ home: buildKansas("top-25") }]);
  await pullScoreboard(pullContext, "softball", TODAY);
  expect((await getConferenceIds(pullContext, 2026)).kansas).toBe("softball-big-12");
});

test("admits an unknown team only if its conference is in Division I", async ({
  feed,
  pullContext,
}) => {
  const home = buildScoreboardTeam("atlantis", "Atlantis", "", "nec");
  const away = buildScoreboardTeam("lemuria", "Lemuria", "", "gulf-south");
  feed.setScoreboard([{ home, away }]);
  await pullScoreboard(pullContext, "softball", TODAY);

  const conferenceIds = await getConferenceIds(pullContext, 2026);
  expect(conferenceIds.atlantis).toBe("softball-nec");
  expect(conferenceIds).not.toHaveProperty("lemuria");
});

test("keeps the conferences of a finished season", async ({ feed, pullContext }) => {
  feed.setScoreboard([{ home: buildKansas("sec") }]);
  feed.clock.advance(70 * DAY_MS);
  await pullScoreboard(pullContext, "softball", TODAY);
  expect((await getConferenceIds(pullContext, 2026)).kansas).toBe("softball-big-12");
});

test("skips the lower-division games of a team that joined later", async ({
  feed,
  pullContext,
}) => {
  const home = buildScoreboardTeam("west-florida", "West Florida", "", "asun");
  feed.setScoreboard([{ home, away: buildScoreboardTeam("lemuria", "Lemuria") }]);
  feed.clock.advance(70 * DAY_MS);
  await pullScoreboard(pullContext, "softball", TODAY);
  expect(await feed.listGames()).toEqual([]);
});

test.skipIf(!hasSharedFiles)(
  "reads old, new and foreign slugs without changing the 2027 directory",
  async ({ source, feed, pullContext }) => {
    const scoreboard = readFileSync(getSharedPath("cases/conference-slugs.json"), "utf8");
    source.setReply(getScoreboardPath("2027-04-24"), scoreboard);
    feed.clock.advance(365 * DAY_MS);
    const expectedIds = await getConferenceIds(pullContext, 2027);

    await pullScoreboard(pullContext, "softball", "2027-04-24");
    expect(await feed.listGames("2027-04-24")).toHaveLength(7);
    expect(await getConferenceIds(pullContext, 2027)).toEqual(expectedIds);
  },
);
