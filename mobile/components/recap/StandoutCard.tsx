import type { GameDetail } from "@chalkline/core/schemas/games";
import type { Standout } from "@chalkline/core/schemas/recaps";
import type { Team } from "@chalkline/core/schemas/teams";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { StatFigure } from "@/components/stats/StatFigure";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

const ROLE_LABELS: Record<Standout["role"], string> = {
  winningPitcher: "Winning pitcher",
  topPitcher: "Top pitcher",
  topHitter: "Top hitter",
  save: "Save",
};

const BATTING_STATS = ["AB", "R", "H", "HR", "RBI"] as const;
const PITCHING_STATS = ["IP", "H", "ER", "BB", "SO"] as const;

interface StandoutCardProps {
  standout: Standout;
  line: GameDetail["box"][number];
  team: Team;
}

export function StandoutCard({ standout, line, team }: StandoutCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const stats =
    line.type === "bat"
      ? BATTING_STATS.map((name) => ({ name, value: line.stats[name] }))
      : PITCHING_STATS.map((name) => ({ name, value: line.stats[name] }));
  return (
    <Card
      onPress={() => navigation.navigate("Player", { playerId: line.playerId })}
      style={styles.card}
    >
      <View style={styles.header}>
        <TeamMark team={team} size={44} />
        <View style={styles.identity}>
          <Text variant="caption" color="primary">
            {ROLE_LABELS[standout.role]}
          </Text>
          <View style={styles.nameRow}>
            <Text variant="cardTitle" style={styles.name}>
              {line.name}
            </Text>
            {line.verified && <VerifiedCheck />}
          </View>
          <Text variant="meta" color="secondary">
            {joinDetails(team.name, line.number && `#${line.number}`, line.position?.toUpperCase())}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </View>
      <View style={styles.stats}>
        {stats.map(({ name, value }) => (
          <StatFigure key={name} label={name} value={String(value ?? "–")} style={styles.stat} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACING.medium },
  header: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  identity: { flex: 1, gap: 1 },
  nameRow: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  name: { flexShrink: 1 },
  stats: {
    flexDirection: "row",
    paddingVertical: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  stat: { flex: 1 },
}));
