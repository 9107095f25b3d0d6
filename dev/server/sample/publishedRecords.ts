import { addDays } from "@chalkline/core/format/dates";
import { countRecords } from "@chalkline/core/rankings/records";
import { calculateRpi } from "@chalkline/core/rankings/rpi";
import { buildRpiSeason, truncateSeason } from "@chalkline/core/rankings/rpiSeason";

import { createSeasonInputs } from "../../../server/derived/seasonInputs/seasonInputs";
import { replaceIncompleteRows } from "../../../server/ingest/publishedRecords/incompleteRows";
import { storePublishedRecords } from "../../../server/ingest/publishedRecords/publishedRecords";
import type { DataContext } from "../../../server/platform/context";
import { runTransaction } from "../../../server/platform/database/transaction";
import type { League } from "./league";

const PUBLICATION_DELAY_DAYS = 2;

/** Publishes the sample's own records, except that one team also won a game against "TBA". */
export async function seedPublishedRecords(context: DataContext, league: League): Promise<void> {
  const { sport, season } = league;
  const date = addDays(league.today, -PUBLICATION_DELAY_DAYS);
  const finals = await createSeasonInputs(context.database, { sport, season }, []).loadFinals();
  const countedRecords = countRecords(finals, date);
  const differingTeamId = [...countedRecords.keys()].sort().at(-1) ?? null;
  const rpiSeason = truncateSeason(buildRpiSeason(finals, [...countedRecords.keys()]), date);
  const ratings = calculateRpi(sport, rpiSeason);
  const records = [...countedRecords].map(([teamId, { wins, losses }]) => ({
    teamId,
    rpiRank: ratings.findIndex((rating) => rating.teamId === teamId) + 1,
    divisionOne: { wins, losses },
    nonDivisionOne: { wins: teamId === differingTeamId ? 1 : 0, losses: 0 },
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
        homeId: differingTeamId,
        awayId: null,
        gameId: null,
      },
    ]);
  });
}
