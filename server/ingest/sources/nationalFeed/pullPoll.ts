import type { Sport } from "@chalkline/core/games/sports";

import { runTransaction } from "../../../platform/database/transaction";
import { buildSlug } from "../../../catalog/teams/slugs";
import { loadCachedTeamIndex } from "../../../catalog/teams/teamIndex";
import { recordSourceError } from "../health/sourceHealth";
import { storePoll } from "../../polls/storePoll";
import { readPoll } from "./readers/poll";
import { NATIONAL_SOURCE, type PullContext } from "./source";
import { findDivisionOneTeamId } from "./sourceTeams";

/** Stores the current week of a poll. A name that is not one team's is skipped, and reported. */
export async function pullPoll(context: PullContext, sport: Sport, slug: string): Promise<void> {
  const poll = readPoll(await context.client.getJson(`/rankings/${sport}/d1/${slug}`));
  const teamIndex = await loadCachedTeamIndex(context.database, context.changes);

  const ranks: { teamId: string; rank: number }[] = [];
  const unknownNames: string[] = [];
  for (const { rank, teamName: name } of poll.ranks) {
    const teamId = findDivisionOneTeamId(teamIndex, sport, { slug: buildSlug(name), name });
    if (teamId) ranks.push({ teamId, rank });
    else unknownNames.push(name);
  }

  const problem = `${poll.name} names teams that cannot be identified: ${unknownNames.join(", ")}.`;
  if (unknownNames.length > ranks.length) throw new Error(problem);
  await runTransaction(context, (transaction) =>
    storePoll(transaction, { ...poll, sport, ranks }, "feed"),
  );
  if (unknownNames.length > 0) await recordSourceError(context, NATIONAL_SOURCE, problem);
}
