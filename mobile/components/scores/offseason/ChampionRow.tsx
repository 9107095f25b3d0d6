import type { Team } from "@chalkline/core/schemas/teams";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export function ChampionRow({ season, team }: { season: number; team: Team }) {
  return (
    <Card link={buildLink("Bracket", { sport: team.sport, season })} style={styles.card}>
      <TeamMark team={team} size={44} />
      <View style={styles.labels}>
        <Text variant="caption" color="warning">
          {season} national champion
        </Text>
        <Text variant="section">{team.name}</Text>
      </View>
      <IconTile icon="trophy" accent="amber" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingVertical: SPACING.medium,
  },
  labels: { flex: 1 },
});
