import { orderBy, range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import type { FinalGame } from "@chalkline/core/games/results";
import { calculatePowerRankings, INITIAL_RATING } from "@chalkline/core/rankings/powerIndex";

import { storePoll } from "../../../server/ingest/polls/storePoll";
import type { DataContext } from "../../../server/platform/context";
import { runTransaction } from "../../../server/platform/database/transaction";
import type { League } from "./league";
import type { SampleTeam } from "./teams";

export const POLL_NAME = "Sample Media Poll";
const POLL_SIZE = 25;
/** The power index points that voters add for a reputation, at a strength of 1. */
const REPUTATION_POINTS = 150;

/** Orders the teams as voters would after `finals`: by their results, and by reputation. */
export function rankTeams(teams: SampleTeam[], finals: FinalGame[]): SampleTeam[] {
  const weeklyRankings = calculatePowerRankings(
    finals,
    teams.map(({ id }) => id),
  );
  const latestRatings = new Map(weeklyRankings.map(({ teamId, rating }) => [teamId, rating]));
  const calculateScore = ({ id, strength }: SampleTeam) =>
    (latestRatings.get(id) ?? INITIAL_RATING) + REPUTATION_POINTS * strength;
  return orderBy(teams, [calculateScore], ["desc"]);
}

/** Stores a poll for each Monday from the preseason to the end of the conference tournaments. */
export async function seedPolls(
  context: DataContext,
  { sport, season, teams, weekends, conferenceFinalDate }: League,
  finals: FinalGame[],
): Promise<void> {
  const lastDate = addDays(conferenceFinalDate, 1);
  await runTransaction(context, async (transaction) => {
    for (const weekOffset of range(-weekends.length - 1, 1)) {
      const date = addDays(lastDate, 7 * weekOffset);
      const earlierFinals = finals.filter((game) => game.date < date);
      const ranks = rankTeams(teams, earlierFinals)
        .slice(0, POLL_SIZE)
        .map(({ id }, index) => ({ teamId: id, rank: index + 1 }));
      await storePoll(transaction, { sport, season, name: POLL_NAME, date, ranks });
    }
  });
}
