import { formatOrdinal } from "@chalkline/core/format/innings";
import { getTeamSport } from "@chalkline/core/games/sports";
import { hasMissingGames } from "@chalkline/core/leaders/coverage";
import { isQualified, QUALIFYING_RULES } from "@chalkline/core/leaders/eligibility";
import { type LeaderCategory, parseLeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import type { PlayerRank, PlayerStats } from "@chalkline/core/schemas/playerStats";
import { formatFigure } from "@chalkline/core/stats/seasonFigures";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { getLeaderStatName } from "@/components/leaders/leaderText";
import { Footnote } from "@/components/stats/Footnote";
import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { SplitBar } from "@/components/stats/SplitBar";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

const COLLAPSED_COUNT = 5;

/** "12th nationally · 3rd in the SEC" */
function describeRank({ nationalRank, conferenceRank }: PlayerRank, conferenceName?: string) {
  return joinDetails(
    `${formatOrdinal(nationalRank)} nationally`,
    conferenceRank !== null &&
      conferenceName &&
      `${formatOrdinal(conferenceRank)} in the ${conferenceName.replace(/^The /, "")}`,
  );
}

interface RankBarsProps {
  stats: PlayerStats;
  lines: SeasonStats;
  category: LeaderCategory;
}

/** A player's ranks, best first. A row opens that stat's leaders. */
export function RankBars({ stats, lines, category }: RankBarsProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { season, teamId, conferenceId, coverage } = stats;
  const sport = getTeamSport(teamId);
  const conference = useTeams(sport, season).conferences.find(({ id }) => id === conferenceId);
  const ranks = stats.ranks
    .filter(({ stat }) => parseLeaderStat(stat).category === category)
    .sort((first, second) => first.nationalRank - second.nationalRank);
  if (ranks.length === 0) return null;

  function renderRank(rank: PlayerRank) {
    const { stat, percentile } = rank;
    return (
      <Touchable
        key={stat}
        link={buildLink("LeaderTable", { sport, season, stat })}
        style={styles.rank}
      >
        <View style={styles.row}>
          <View style={styles.labels}>
            <Text variant="label">{getLeaderStatName(stat, sport)}</Text>
            <Text variant="meta" color="secondary">
              {describeRank(rank, conference?.name)}
            </Text>
          </View>
          <Text variant="figure">
            {formatFigure(
              lines[category],
              parseLeaderStat(stat).key,
              hasMissingGames(coverage, category),
            )}
          </Text>
          <Icon name="chevron-forward" size={16} color="secondary" />
        </View>
        {percentile !== null && (
          <SplitBar
            height={8}
            shares={[
              { value: percentile, color: "primary" },
              { value: 100 - percentile, color: "border" },
            ]}
          />
        )}
      </Touchable>
    );
  }

  const toggle = {
    label: isExpanded ? "Show fewer" : `Show all ${ranks.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  const qualifyingRule = isQualified(lines, category, coverage)
    ? ""
    : ` ${QUALIFYING_RULES[category]}`;
  return (
    <Section title="Ranks" action={ranks.length > COLLAPSED_COUNT ? toggle : undefined}>
      <RowCard>{(isExpanded ? ranks : ranks.slice(0, COLLAPSED_COUNT)).map(renderRank)}</RowCard>
      {ranks.some(({ percentile }) => percentile !== null) && (
        <Footnote>{`A full bar is the best among qualified players.${qualifyingRule}`}</Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  rank: { gap: 6, paddingHorizontal: SPACING.medium, paddingVertical: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  labels: { flex: 1 },
});
