import { countRecords } from "@chalkline/core/rankings/records";
import { calculateRpi } from "@chalkline/core/rankings/rpi";
import { buildRpiSeason } from "@chalkline/core/rankings/rpiSeason";

import { replaceIncompleteRows } from "../../../server/ingest/publishedRecords/incompleteRows";
import { storePublishedRecords } from "../../../server/ingest/publishedRecords/publishedRecords";
import type { DataContext } from "../../../server/platform/context";
import type { Database } from "../../../server/platform/database/schema";
import { runTransaction } from "../../../server/platform/database/transaction";
import { getCyclicItem } from "../simulator/random";
import type { SeasonFinals } from "./gamePlans";
import type { League } from "./league";

const UNREPORTED_GAME_COUNT = 2;

/** Gives results to the season's first rainouts, as if no feed had reported their make-up games. */
async function loadUnreportedResults(database: Database, { sport, season }: League) {
  const rainouts = await database
    .selectFrom("games")
    .select(["date", "homeId", "awayId"])
    .where((builder) => builder.and({ sport, season, status: "postponed" }))
    .orderBy("date")
    .orderBy("homeId")
    .limit(UNREPORTED_GAME_COUNT)
    .execute();
  return rainouts.map((game) => ({ ...game, homeRuns: 1, awayRuns: 0 }));
}

/**
 * Publishes records that count `finals` and a few games that the database lacks, for Data check
 * to find: two make-up games, and the weakest team's win over "TBA".
 */
export async function seedPublishedRecords(
  context: DataContext,
  league: League,
  finals: SeasonFinals,
): Promise<void> {
  const { sport, season, teams, conferenceFinalDate: date } = league;
  const unreportedResults = await loadUnreportedResults(context.database, league);
  const officialRecords = countRecords([...finals, ...unreportedResults], date);
  const weakestTeamId = getCyclicItem(teams, -1).id;
  const ratings = calculateRpi(sport, buildRpiSeason(finals, [...officialRecords.keys()]));
  const records = [...officialRecords].map(([teamId, { wins, losses }]) => ({
    teamId,
    rpiRank: ratings.findIndex((rating) => rating.teamId === teamId) + 1,
    divisionOne: { wins, losses },
    nonDivisionOne: { wins: teamId === weakestTeamId ? 1 : 0, losses: 0 },
    road: null,
    neutral: null,
    home: null,
  }));
  await runTransaction(context, async (transaction) => {
    await storePublishedRecords(transaction, { sport, season, throughDate: date, records });
    await replaceIncompleteRows(transaction, { sport, date }, [
      {
        sourceId: `sample-${sport}`,
        sport,
        season,
        date,
        missing: "opponent",
        homeId: weakestTeamId,
        awayId: null,
        gameId: null,
      },
    ]);
  });
}
