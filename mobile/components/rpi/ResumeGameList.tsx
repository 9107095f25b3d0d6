import { formatMonthDay } from "@chalkline/core/format/dates";
import { getOutcome } from "@chalkline/core/games/results";
import type { ResumeGame } from "@chalkline/core/schemas/rpi";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { RowCard } from "@/components/stats/RowCard";
import { OpponentName } from "@/components/team/OpponentName";
import { Card } from "@/components/ui/Card";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

interface ResumeGameListProps {
  games: ResumeGame[];
  getTeam: GetTeam;
  emptyMessage: string;
}

export function ResumeGameList({ games, getTeam, emptyMessage }: ResumeGameListProps) {
  if (games.length === 0) {
    return (
      <Card>
        <Text color="secondary">{emptyMessage}</Text>
      </Card>
    );
  }

  return (
    <RowCard>
      {games.map(({ gameId, date, site, opponentId, opponentRank, teamRuns, opponentRuns }) => (
        <Touchable key={gameId} link={buildLink("Game", { gameId })} style={styles.row}>
          <TeamMark team={getTeam(opponentId)} />
          <View style={styles.labels}>
            <OpponentName name={getTeam(opponentId).name} site={site} />
            <Text variant="meta" color="secondary">
              {joinDetails(
                `RPI #${opponentRank}`,
                formatMonthDay(date),
                site === "neutral" && "Neutral",
              )}
            </Text>
          </View>
          <OutcomePill
            label={`${getOutcome(teamRuns, opponentRuns)} ${teamRuns}–${opponentRuns}`}
          />
        </Touchable>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  labels: { flex: 1 },
});
