import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";
import { createThemedStyles } from "@/hooks/useTheme";

/** Names the two columns of a comparison: the visitors on the left, the home side on the right. */
export function ComparisonHeader({ teams }: { teams: GameTeams }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {[teams.away, teams.home].map((team) => (
        <Touchable
          key={team.id}
          link={buildLink("Team", { teamId: team.id })}
          style={[styles.team, team === teams.home && styles.homeTeam]}
        >
          <TeamMark team={team} size={28} />
          <Text variant="smallLabel" style={[styles.name, team === teams.home && styles.homeName]}>
            {team.short}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    backgroundColor: colors.inset,
  },
  team: { flex: 1, minHeight: 48, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  homeTeam: { flexDirection: "row-reverse" },
  name: { flex: 1 },
  homeName: { textAlign: "right" },
}));
