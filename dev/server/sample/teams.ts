import { orderBy } from "es-toolkit";

import type { Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../../server/platform/database/schema";
import { selectSeasonTeams } from "../../../server/catalog/teams/seasonTeams";
import type { SportSeason } from "../../../server/catalog/seasons/seasons";
import { createRandom } from "../simulator/random";

export interface SampleTeam {
  id: string;
  slug: string;
  name: string;
  nickname: string | null;
  conferenceId: string | null;
  conferenceName: string | null;
  isInMajorConference: boolean;
  /** From 0 to 1. */
  strength: number;
}

/** What each major conference adds to its teams' strength. Together they have over 64 teams. */
const CONFERENCE_STRENGTHS: Record<string, number> = {
  SEC: 0.38,
  ACC: 0.3,
  "Big 12": 0.3,
  "Big Ten": 0.22,
  "Sun Belt": 0.15,
};

/** The strongest teams of each sport, so that the sample rankings lead with familiar names. */
const LEADING_SLUGS: Record<Sport, string[]> = {
  baseball: [
    "lsu",
    "arkansas",
    "texas",
    "tennessee",
    "north-carolina",
    "oregon-st",
    "vanderbilt",
    "florida-st",
    "clemson",
    "ucla",
    "georgia",
    "arizona",
  ],
  softball: [
    "texas",
    "tennessee",
    "oklahoma",
    "ucla",
    "florida",
    "texas-tech",
    "florida-st",
    "oregon",
    "lsu",
    "arkansas",
    "arizona",
    "clemson",
  ],
};

function calculateStrength(
  sport: Sport,
  team: Pick<SampleTeam, "id" | "slug" | "conferenceName">,
): number {
  const leaderIndex = LEADING_SLUGS[sport].indexOf(team.slug);
  if (leaderIndex >= 0) return 1 - 0.015 * leaderIndex;
  const conferenceStrength = CONFERENCE_STRENGTHS[team.conferenceName ?? ""] ?? 0;
  return conferenceStrength + 0.45 * createRandom(`strength:${team.id}`)();
}

/** Loads the Division I teams, strongest first. */
export async function loadSampleTeams(
  database: Database,
  sportSeason: SportSeason,
): Promise<SampleTeam[]> {
  const rows = await selectSeasonTeams(database, sportSeason)
    .leftJoin("conferences", "conferences.id", "membership.conferenceId")
    .select(["teams.slug", "teams.name", "teams.nickname", "conferences.name as conferenceName"])
    .execute();
  const teams = rows
    .filter((row) => row.divisionOne)
    .map((row) => ({
      ...row,
      isInMajorConference: (row.conferenceName ?? "") in CONFERENCE_STRENGTHS,
      strength: calculateStrength(sportSeason.sport, row),
    }));
  return orderBy(teams, ["strength"], ["desc"]);
}
