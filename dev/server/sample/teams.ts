import { orderBy } from "es-toolkit";

import type { Database } from "../../../server/database/schema";
import { selectSeasonTeams } from "../../../server/teams/seasonTeams";
import type { SportSeason } from "../../../server/teams/seasons";
import { createRandom } from "../simulator/random";

export interface SampleTeam {
  id: string;
  slug: string;
  name: string;
  nickname: string | null;
  conferenceName: string | null;
  /** From 0 to 1. */
  strength: number;
}

const CONFERENCE_STRENGTHS: Record<string, number> = {
  SEC: 0.3,
  ACC: 0.2,
  "Big 12": 0.2,
  "Big Ten": 0.15,
  "Sun Belt": 0.1,
};

/** Loads the Division I teams, strongest first; only those in `conferenceNames` if it is given. */
export async function loadSampleTeams(
  database: Database,
  sportSeason: SportSeason,
  conferenceNames?: string[],
): Promise<SampleTeam[]> {
  const rows = await selectSeasonTeams(database, sportSeason)
    .leftJoin("conferences", "conferences.id", "membership.conferenceId")
    .select(["teams.slug", "teams.name", "teams.nickname", "conferences.name as conferenceName"])
    .execute();
  const teams = rows
    .filter((row) => row.divisionOne)
    .filter((row) => conferenceNames?.includes(row.conferenceName ?? "") ?? true)
    .map((row) => {
      const conferenceStrength = CONFERENCE_STRENGTHS[row.conferenceName ?? ""] ?? 0;
      return { ...row, strength: conferenceStrength + 0.7 * createRandom(`strength:${row.id}`)() };
    });
  return orderBy(teams, ["strength"], ["desc"]);
}
