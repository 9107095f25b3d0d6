import { getStatLabel } from "@chalkline/core/format/statFormat";
import type { Sport } from "@chalkline/core/games/sports";
import { describeTeamCoverage } from "@chalkline/core/leaders/coverage";
import { isLowestFirst } from "@chalkline/core/leaders/leaderStats";
import type { TeamStats } from "@chalkline/core/schemas/teamStats";
import { hasPlayed, type StatCategory } from "@chalkline/core/stats/playerRole";
import { isPartialFigure } from "@chalkline/core/stats/seasonFigures";
import { sortByFigure } from "@chalkline/core/stats/sortByFigure";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { TwoLineName } from "@/components/player/TwoLineName";
import { buildFigureColumns } from "@/components/stats/figureColumns";
import { Footnote, PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { StatTable } from "@/components/ui/StatTable";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { joinDetails } from "@/utils/joinDetails";

const COLUMN_KEYS: Record<StatCategory, string[]> = {
  batting: "AVG AB H HR RBI R OBP SLG OPS 2B 3B BB HBP SO SB CS G".split(" "),
  pitching: "ERA outs SO W L SV WHIP SORate G GS H R ER BB HR HBP".split(" "),
  fielding: "FPCT PO A E DP PB SBA CSB G".split(" "),
};

/** By playing time, which puts the regulars first where a rate would not. */
const DEFAULT_SORT_KEYS: Record<StatCategory, string> = {
  batting: "AB",
  pitching: "outs",
  fielding: "PO",
};

interface TeamStatsTableProps {
  stats: TeamStats;
  sport: Sport;
  category: StatCategory;
}

export function TeamStatsTable({ stats, sport, category }: TeamStatsTableProps) {
  const [sort, setSort] = useState({ key: DEFAULT_SORT_KEYS[category], isAscending: false });
  const { season, players, totals, coverage } = stats;
  const keys = COLUMN_KEYS[category];
  const rows = players
    .filter((player) => hasPlayed(player, category))
    .map((player) => ({ player, line: player[category] }));

  function selectColumn(label: string) {
    const key = keys.find((columnKey) => getStatLabel(columnKey, sport) === label) ?? sort.key;
    setSort({ key, isAscending: key === sort.key ? !sort.isAscending : isLowestFirst(key) });
  }

  if (!rows[0]) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title={`No ${category} stats`}
        message={`No final box score of ${season} has ${category} lines for this team.`}
      />
    );
  }

  const totalsRow = { ...rows[0], line: totals[category] };
  const warning = describeTeamCoverage(coverage, category);
  const hasPartialFigure = [...rows, totalsRow].some(({ line }) =>
    keys.some((key) => isPartialFigure(line, key)),
  );
  return (
    <>
      {warning !== null && <Notice tone="warning" message={warning} />}
      <StatTable
        title="Player"
        rows={sortByFigure(rows, sort.key, sort.isAscending)}
        columns={buildFigureColumns(keys, sport)}
        totals={{ label: "Team", row: totalsRow }}
        sort={{
          label: getStatLabel(sort.key, sport),
          isAscending: sort.isAscending,
          onSelect: selectColumn,
        }}
        getRowKey={({ player }) => player.id}
        getRowName={({ player }) => player.name}
        renderName={({ player: { name, number, position, verified } }) => (
          <>
            <TwoLineName name={name} details={joinDetails(number && `#${number}`, position)} />
            {verified && <VerifiedCheck size={14} />}
          </>
        )}
        getRowAction={({ player }) => ({
          link: buildLink("Player", { playerId: player.id, season, tab: category }),
        })}
      />
      {hasPartialFigure && <Footnote>{PARTIAL_FIGURE_NOTE}</Footnote>}
    </>
  );
}
