import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatStat, getStatLabel } from "@chalkline/core/format/statFormat";
import type { Sport } from "@chalkline/core/games/sports";
import type { LeaderCategory } from "@chalkline/core/leaders/leaderStats";
import { getStatName } from "@chalkline/core/stats/glossary";
import { findSeasonHighs, type LoggedFinal } from "@chalkline/core/stats/recentForm";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { describeOpponent } from "@/components/player/gameLogText";
import { RowCard } from "@/components/stats/RowCard";
import { Section } from "@/components/stats/Section";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";

interface SeasonHighsProps {
  /** Newest first. */
  finals: LoggedFinal[];
  sport: Sport;
  category: LeaderCategory;
}

/** A row opens the latest game that reached its high. */
export function SeasonHighs({ finals, sport, category }: SeasonHighsProps) {
  const { getTeam } = useTeams(sport);
  const highs = findSeasonHighs(finals, category);
  if (highs.length === 0) return null;
  return (
    <Section title="Season highs">
      <RowCard>
        {highs.map(({ key, value, game, gameCount }) => (
          <Touchable key={key} link={buildLink("Game", { gameId: game.gameId })} style={styles.row}>
            <View style={styles.labels}>
              <Text variant="label">{getStatName(getStatLabel(key, sport), category)}</Text>
              <Text variant="meta" color="secondary">
                {gameCount > 1 && `In ${gameCount} games, last `}
                {describeOpponent(game, getTeam)} on {formatMonthDay(game.date)}
              </Text>
            </View>
            <Text variant="figure">{formatStat(key, value)}</Text>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Touchable>
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  labels: { flex: 1 },
});
