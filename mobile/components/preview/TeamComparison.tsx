import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { GamePreview, Team } from "@chalkline/core/schemas/teams";
import { formatRank, formatRating, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { RowCard } from "@/components/stats/RowCard";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

type ComparedTeam = GamePreview["home"] & { team: Team };

const ROWS: { label: string; format: (side: ComparedTeam) => string }[] = [
  { label: "Record", format: ({ standing }) => formatRecord(standing) },
  {
    label: "Conference",
    format: ({ standing }) =>
      standing.conferenceId === null ? MISSING_FIGURE : formatRecord(getConferenceRecord(standing)),
  },
  { label: "Streak", format: ({ standing }) => standing.streak || MISSING_FIGURE },
  { label: "Power rank", format: ({ team }) => formatRank(team.powerRank) },
  { label: "Rating", format: ({ rating }) => formatRating(rating) },
];

export function TeamComparison({ away, home }: { away: ComparedTeam; home: ComparedTeam }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <RowCard>
      <View style={styles.header}>
        {[away.team, home.team].map((team) => (
          <Touchable
            key={team.id}
            onPress={() => navigation.navigate("Team", { teamId: team.id })}
            style={[styles.team, team === home.team && styles.homeTeam]}
          >
            <TeamMark team={team} size={28} />
            <Text variant="smallLabel" style={team === home.team ? styles.home : styles.away}>
              {team.short}
            </Text>
          </Touchable>
        ))}
      </View>
      {ROWS.map(({ label, format }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${away.team.short} ${format(away)}, ${home.team.short} ${format(home)}`}
          style={styles.row}
        >
          <Text variant="cardTitle" style={styles.away}>
            {format(away)}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="cardTitle" style={styles.home}>
            {format(home)}
          </Text>
        </View>
      ))}
    </RowCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  header: {
    flexDirection: "row",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    backgroundColor: colors.inset,
  },
  team: { flex: 1, minHeight: 48, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  homeTeam: { flexDirection: "row-reverse" },
  away: { flex: 1 },
  home: { flex: 1, textAlign: "right" },
}));
