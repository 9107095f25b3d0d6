import { formatStat, getStatLabel } from "@chalkline/core/format/statFormat";
import type { Sport } from "@chalkline/core/games/sports";
import {
  getLeaderLabel,
  type LeaderStat,
  parseLeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import type { Leader, LeaderList, LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";
import { markPartial } from "@chalkline/core/stats/seasonFigures";
import { StyleSheet, useWindowDimensions } from "react-native";

import { LeaderNotes } from "@/components/leaders/LeaderNotes";
import {
  formatLeaderFigure,
  formatLeaderRank,
  getLeaderKey,
} from "@/components/leaders/leaderText";
import { NoLeaders } from "@/components/leaders/NoLeaders";
import { buildLeaderLink } from "@/components/leaders/buildLeaderLink";
import { TwoLineName } from "@/components/player/TwoLineName";
import { getFigureWidth } from "@/components/stats/figureColumns";
import { Footnote, PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import { type StatColumn, StatTable } from "@/components/ui/StatTable";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { COMPACT_LAYOUT_WIDTH } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { useTeams } from "@/hooks/useTeams";
import { findConferenceName } from "@/utils/conferenceName";

/** "Sam Van Doe" becomes "S. Van Doe". */
function abbreviateName(name: string): string {
  return name.replace(/^(\S)\S+ /, "$1. ");
}

function buildColumns(stat: LeaderStat, sport: Sport): StatColumn<Leader>[] {
  const { key, supportingKeys } = parseLeaderStat(stat);
  return [
    {
      label: getLeaderLabel(stat, sport),
      width: getFigureWidth(key),
      isEmphasized: true,
      getColor: () => "primary",
      getValue: (leader) => formatLeaderFigure(stat, leader),
    },
    ...supportingKeys.map((supportingKey) => ({
      label: getStatLabel(supportingKey, sport),
      width: getFigureWidth(supportingKey),
      getValue: ({ figures, partialKeys }: Leader) =>
        markPartial(
          formatStat(supportingKey, figures[supportingKey] ?? null),
          partialKeys.includes(supportingKey),
        ),
    })),
  ];
}

export function LeaderTable({
  list,
  scope: { sport, subject },
}: {
  list: LeaderList;
  scope: LeaderSummaryQuery;
}) {
  const { season, coverage, stat, leaders, moreTiedCount } = list;
  const { getTeam, conferences } = useTeams(sport, season);
  const isWideLayout = useIsWideLayout();
  const isCompact = useWindowDimensions().width < COMPACT_LAYOUT_WIDTH;
  const { category, isRate } = parseLeaderStat(stat);
  const isTeamTable = subject === "teams";

  function renderName(leader: Leader) {
    const team = getTeam(leader.teamId);
    const teamName = isWideLayout ? team.name : team.short;
    return (
      <>
        <Text variant="smallLabel" color="secondary" style={styles.rank}>
          {formatLeaderRank(list, leader)}
        </Text>
        {isWideLayout && <TeamMark team={team} size={28} />}
        {isTeamTable ? (
          <TwoLineName name={teamName} details={findConferenceName(team, conferences) ?? ""} />
        ) : (
          <TwoLineName
            name={isCompact ? abbreviateName(leader.name) : leader.name}
            details={teamName}
          />
        )}
      </>
    );
  }

  return (
    <>
      <LeaderNotes
        category={category}
        coverage={coverage}
        hasQualifyingRule={isRate && !isTeamTable}
      />
      {leaders.length === 0 ? (
        <NoLeaders coverage={coverage[category]} />
      ) : (
        <StatTable
          title={isTeamTable ? "Team" : "Player"}
          rows={leaders}
          columns={buildColumns(stat, sport)}
          getRowKey={getLeaderKey}
          getRowName={({ name }) => name}
          renderName={renderName}
          getRowAction={(leader) => ({ link: buildLeaderLink(leader, stat, season) })}
          nameWidth={190}
        />
      )}
      {moreTiedCount > 0 && <Footnote>{`And ${moreTiedCount} more tied.`}</Footnote>}
      {leaders.some(({ isPartial, partialKeys }) => isPartial || partialKeys.length > 0) && (
        <Footnote>{PARTIAL_FIGURE_NOTE}</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 26 } });
