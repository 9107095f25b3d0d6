import type { PollLine } from "@chalkline/core/schemas/rankings";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

const HEADING_COLORS = { ranked: "text", invalid: "loss", ignored: "secondary" } as const;

function describeLine(line: PollLine, getTeam: GetTeam): string {
  if (line.status === "ranked") return getTeam(line.teamId).name;
  return line.status === "invalid" ? line.reason : "Skipped";
}

/** What one pasted line was understood as, above the line itself. */
export function PollLineRow({ line, getTeam }: { line: PollLine; getTeam: GetTeam }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, line.status === "invalid" && styles.invalid]}>
      <View style={styles.rank}>
        {line.status === "ranked" && <Text variant="cardTitle">{line.rank}</Text>}
        {line.status === "invalid" && <Icon name="alert-circle" size={22} color="loss" />}
        {line.status === "ignored" && <Icon name="remove" color="secondary" />}
      </View>
      {line.status === "ranked" && <TeamMark team={getTeam(line.teamId)} />}
      <View style={styles.labels}>
        <Text variant="label" color={HEADING_COLORS[line.status]}>
          {describeLine(line, getTeam)}
        </Text>
        <Text variant="meta" color="secondary" numberOfLines={1}>
          Line {line.lineNumber}: {line.text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  invalid: { backgroundColor: accents.red.tint },
  rank: { minWidth: 28, alignItems: "center" },
  labels: { flex: 1 },
}));
