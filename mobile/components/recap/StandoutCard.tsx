import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Standout } from "@chalkline/core/schemas/recaps";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatStat } from "@chalkline/core/format/statFormat";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { StatTiles } from "@/components/stats/StatTiles";
import { BadgedName } from "@/components/ui/BadgedName";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { SPACING } from "@/constants/layout";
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
  const stats =
    line.type === "bat"
      ? BATTING_STATS.map((label) => ({
          label,
          value: formatStat(label, line.stats[label] ?? null),
        }))
      : PITCHING_STATS.map((label) => ({
          label,
          value: formatStat(label, line.stats[label] ?? null),
        }));
  return (
    <Card style={styles.card}>
      <Touchable link={buildLink("Player", { playerId: standout.playerId })} style={styles.header}>
        <TeamMark team={team} size={44} />
        <View style={styles.identity}>
          <Text variant="caption" color="primary">
            {ROLE_LABELS[standout.role]}
          </Text>
          <BadgedName variant="cardTitle" badge={line.verified && <VerifiedCheck />}>
            {line.name}
          </BadgedName>
          <Text variant="meta" color="secondary">
            {joinDetails(team.name, line.number && `#${line.number}`, line.position?.toUpperCase())}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Touchable>
      <StatTiles stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: SPACING.medium },
  header: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  identity: { flex: 1, gap: 1 },
});
