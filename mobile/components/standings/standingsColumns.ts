import { formatRank, formatRate } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { calculateGamesBack, formatGamesBack } from "@chalkline/core/rankings/conferenceRace";
import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { Standing } from "@chalkline/core/schemas/standings";

import type { GetTeam } from "@/hooks/useTeams";

/** The extra width of a record with ties, as in "41-15-1". */
const TIES_WIDTH = 12;

export interface StandingsColumn {
  heading: string;
  wideHeading: string;
  width: number;
  format: (standing: Standing) => string;
}

/** The columns between the team and its streak. */
export function listStandingsColumns(
  standings: Standing[],
  getTeam: GetTeam,
  isWide: boolean,
): StandingsColumn[] {
  const columns: StandingsColumn[] = [
    {
      heading: "Conf",
      wideHeading: "Conference",
      width: 42 + (standings.some(({ confTies }) => confTies > 0) ? TIES_WIDTH : 0),
      format: (standing) => formatRecord(getConferenceRecord(standing)),
    },
    { heading: "Pct", wideHeading: "Pct", width: 37, format: ({ confPct }) => formatRate(confPct) },
    {
      heading: "GB",
      wideHeading: "Games back",
      width: 30,
      format: (standing) => formatGamesBack(calculateGamesBack(standings, standing)),
    },
    {
      heading: "Ovr",
      wideHeading: "Overall",
      width: 42 + (standings.some(({ ties }) => ties > 0) ? TIES_WIDTH : 0),
      format: formatRecord,
    },
  ];
  const powerColumn: StandingsColumn = {
    heading: "Power",
    wideHeading: "Power",
    width: 42,
    format: ({ teamId }) => formatRank(getTeam(teamId).powerRank),
  };
  return isWide ? [...columns, powerColumn] : columns;
}
