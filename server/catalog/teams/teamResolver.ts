import type { Sport } from "@chalkline/core/games/sports";
import { cleanTeamName } from "@chalkline/core/search/schoolKeys";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { isPlaceholderTeamName } from "./placeholderNames";
import { buildSlug } from "./slugs";
import { buildUnlistedTeam } from "./storeTeams";
import type { TeamRow } from "./tables";
import { buildTeamKey, type TeamIndex } from "./teamIndex";

/** Keeps a team's id within the length that routes accept. */
const MAX_SLUG_LENGTH = 90;

/** Resolves the team names of one batch. An unknown name becomes an opponent outside Division I. */
export class TeamResolver {
  private readonly newTeamsByKey = new Map<string, TeamRow>();

  constructor(private readonly index: TeamIndex) {}

  resolveName(sport: Sport, reportedName: string): { teamId: string } | { error: string } {
    const name = cleanTeamName(reportedName);
    if (isPlaceholderTeamName(name)) {
      return { error: `"${name}" is no team. Send the game once both teams are known.` };
    }
    const teams = this.index.findTeams(sport, name);
    if (teams.length > 1) {
      const teamList = teams.map((team) => `${team.name} (${team.id})`).join(", ");
      return { error: `"${name}" matches several teams: ${teamList}.` };
    }
    const key = buildTeamKey(sport, name);
    const knownTeam = teams[0] ?? this.newTeamsByKey.get(key);
    if (knownTeam) return { teamId: knownTeam.id };

    const slug = buildSlug(name);
    if (slug === "" || slug.length > MAX_SLUG_LENGTH) {
      return {
        error: `The team name "${name}" must have 1 to ${MAX_SLUG_LENGTH} letters or digits.`,
      };
    }
    const team = buildUnlistedTeam(sport, slug, name);
    this.newTeamsByKey.set(key, team);
    return { teamId: team.id };
  }

  listNewTeamIds(): string[] {
    return [...this.newTeamsByKey.values()].map((team) => team.id);
  }

  /** Stores the new opponents among `teamIds`, so that a rejected game leaves no team behind. */
  async storeNewTeams(transaction: WriteTransaction, teamIds: string[]): Promise<void> {
    const teams = [...this.newTeamsByKey.values()].filter((team) => teamIds.includes(team.id));
    await insertMissingRows(transaction.database, "teams", teams);
    for (const team of teams) transaction.publish(`directory:${team.sport}`);
  }
}
