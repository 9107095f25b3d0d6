import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { ChampionRow } from "@/components/scores/offseason/ChampionRow";
import { Countdown } from "@/components/scores/offseason/Countdown";
import { PollCard } from "@/components/scores/offseason/PollCard";
import type { OffseasonDetails } from "@/components/scores/offseason/useOffseason";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";

interface OffseasonSummaryProps {
  title: string;
  sport: Sport;
  offseason: OffseasonDetails;
  action: { label: string; onPress: () => void } | undefined;
  onSelectDate: (date: string) => void;
}

export function OffseasonSummary({
  title,
  sport,
  offseason,
  action,
  onSelectDate,
}: OffseasonSummaryProps) {
  const { nextSeason, previousSeason, opening, championId, poll } = offseason;
  const { getTeam } = useTeams(sport);
  return (
    <View style={styles.summary}>
      <View>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {opening
            ? `Division I ${sport} is between seasons.`
            : `The ${nextSeason} ${sport} schedule isn’t posted yet.`}
        </Text>
      </View>
      <View style={styles.columns}>
        {(opening !== null || championId !== null) && (
          <View style={styles.column}>
            {opening && (
              <Countdown
                season={nextSeason}
                {...opening}
                onPress={() => onSelectDate(opening.date)}
              />
            )}
            {championId !== null && (
              <ChampionRow season={previousSeason} team={getTeam(championId)} />
            )}
          </View>
        )}
        {poll && (
          <View style={styles.column}>
            <PollCard poll={poll} getTeam={getTeam} />
          </View>
        )}
      </View>
      {action && <Button {...action} variant="text" />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.gap },
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap, marginTop: SPACING.tight },
  column: { flexGrow: 1, width: 340, maxWidth: "100%", gap: SPACING.gap },
});
