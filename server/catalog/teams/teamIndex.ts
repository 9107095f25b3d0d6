import { isEqual } from "es-toolkit";

import {
  buildExpandedKey,
  cleanTeamName,
  removeUniversity,
} from "@chalkline/core/search/schoolKeys";
import { listSchoolNames } from "@chalkline/core/search/schoolNames";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import type { SearchableTeam } from "@chalkline/core/search/teamSearch";
import { buildTeamId, SPORTS, type Sport } from "@chalkline/core/games/sports";

import type { ChangeBus } from "../../platform/database/changeBus";
import type { Database } from "../../platform/database/schema";
import type { TeamRow } from "./tables";

type IndexedTeam = SearchableTeam & Pick<TeamRow, "slug" | "aliases">;

/** Sources write "State" and "Saint" in full or as "St.". */
export function buildTeamKey(sport: Sport, name: string): string {
  return `${sport} ${buildSearchKey(name).replace(/\b(state|saint)\b/g, "st")}`;
}

function addTeam(teamsByKey: Map<string, IndexedTeam[]>, key: string, team: IndexedTeam): void {
  const teams = teamsByKey.get(key) ?? [];
  if (!teams.includes(team)) teamsByKey.set(key, [...teams, team]);
}

/** Finds teams by id, slug, name or alias. Abbreviations are not unique, so they never match. */
export class TeamIndex {
  private readonly teamsById = new Map<string, IndexedTeam>();
  private readonly teamsByKey = new Map<string, IndexedTeam[]>();
  private readonly divisionOneTeamsByExpandedKey = new Map<string, IndexedTeam[]>();

  constructor(readonly teams: IndexedTeam[]) {
    for (const team of teams) {
      this.teamsById.set(team.id, team);
      addTeam(this.teamsByKey, buildTeamKey(team.sport, team.id), team);
      for (const name of [`${team.name} ${team.nickname ?? ""}`, ...listSchoolNames(team)]) {
        addTeam(this.teamsByKey, buildTeamKey(team.sport, name), team);
        if (!team.divisionOne) continue;
        addTeam(
          this.divisionOneTeamsByExpandedKey,
          `${team.sport} ${buildExpandedKey(name)}`,
          team,
        );
      }
    }
  }

  /** Returns no team for an unknown name, and several for an ambiguous one. */
  findTeams(sport: Sport, reportedName: string): IndexedTeam[] {
    const teamWithSlug = this.teamsById.get(buildTeamId(sport, reportedName));
    if (teamWithSlug?.divisionOne) return [teamWithSlug];
    const name = cleanTeamName(reportedName);
    const teams =
      this.teamsByKey.get(buildTeamKey(sport, reportedName)) ??
      this.teamsByKey.get(buildTeamKey(sport, name)) ??
      [];
    const divisionOneTeams = teams.filter((team) => team.divisionOne);
    if (divisionOneTeams.length > 0) return divisionOneTeams;

    const key = buildExpandedKey(name);
    return (
      this.divisionOneTeamsByExpandedKey.get(`${sport} ${key}`) ??
      this.divisionOneTeamsByExpandedKey.get(`${sport} ${removeUniversity(key)}`) ??
      teams
    );
  }
}

let latestIndex: TeamIndex | undefined;

/** Reuses the last index if no name has changed, because indexing takes longer than loading. */
export async function loadTeamIndex(database: Database): Promise<TeamIndex> {
  const teams = await database
    .selectFrom("teams")
    .select(["id", "sport", "slug", "name", "short", "abbreviation", "nickname"])
    .select(["aliases", "divisionOne"])
    .orderBy("id")
    .execute();
  if (!latestIndex || !isEqual(latestIndex.teams, teams)) latestIndex = new TeamIndex(teams);
  return latestIndex;
}

const cacheEntries = new WeakMap<ChangeBus, { index?: TeamIndex }>();

/** Like `loadTeamIndex`, but reuses the index until `changes` reports a change to the directory. */
export async function loadCachedTeamIndex(
  database: Database,
  changes: ChangeBus,
): Promise<TeamIndex> {
  if (!changes.isListening) return loadTeamIndex(database);
  let entry = cacheEntries.get(changes);
  if (!entry) {
    entry = {};
    cacheEntries.set(changes, entry);
    const topics = SPORTS.map((sport) => `directory:${sport}` as const);
    const unsubscribe = changes.subscribe(topics, () => {
      cacheEntries.delete(changes);
      unsubscribe();
    });
  }
  return (entry.index ??= await loadTeamIndex(database));
}
