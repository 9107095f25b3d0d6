import { isAside } from "@chalkline/core/plays/groupPlays";
import { getBattingSide, type HalfInning } from "@chalkline/core/plays/halfInnings";
import type { Play } from "@chalkline/core/schemas/plays";
import { View } from "react-native";

import { AsideRow } from "@/components/game/plays/AsideRow";
import { formatHalfInning, formatPlayScore } from "@/components/game/plays/playLabels";
import { PlayRow } from "@/components/game/plays/PlayRow";
import { Card } from "@/components/ui/Card";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface HalfInningCardProps {
  halfInning: HalfInning<Play>;
  teams: GameTeams;
  swingLabels: ReadonlyMap<Play, string>;
}

export function HalfInningCard({ halfInning, teams, swingLabels }: HalfInningCardProps) {
  const styles = useStyles();
  const battingTeam = teams[getBattingSide(halfInning.half)];
  return (
    <Card isFlush>
      <View style={styles.heading}>
        <TeamMark team={battingTeam} size={28} />
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {formatHalfInning(halfInning)}
        </Text>
        <Text variant="meta" color="secondary">
          {battingTeam.abbreviation} batting
        </Text>
      </View>
      {halfInning.items.map((play) => (
        <View key={play.id} style={styles.play}>
          {isAside(play) ? (
            <AsideRow play={play} />
          ) : (
            <PlayRow
              play={play}
              scoreLabel={formatPlayScore(play, teams)}
              swingLabel={swingLabels.get(play)}
            />
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    padding: SPACING.medium,
  },
  title: { flex: 1 },
  play: { paddingHorizontal: SPACING.medium, borderTopWidth: 1, borderTopColor: colors.border },
}));
