import type { Ranking } from "@chalkline/core/schemas/rankings";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRating } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { describeMovement, Movement } from "@/components/rankings/Movement";
import { FollowedMarker } from "@/components/stats/FollowedMarker";
import { StatFigure } from "@/components/stats/StatFigure";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

const MEDAL_COLORS = [BRAND.gold, BRAND.silver, BRAND.bronze];

interface RankingRowProps {
  ranking: Ranking;
  team: Team;
  season: number;
  conferenceName: string | undefined;
  hasPreviousWeek: boolean;
  isLast: boolean;
  isFocusable: boolean;
}

export function RankingRow({
  ranking,
  team,
  season,
  conferenceName,
  hasPreviousWeek,
  isLast,
  isFocusable,
}: RankingRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { rank, prevRank, rating } = ranking;
  const medalColor = MEDAL_COLORS[rank - 1];
  const record = formatRecord(ranking.record);
  const hasRating = rating !== null;
  const summary = [
    `Number ${rank}`,
    team.name,
    record,
    hasRating && `rating ${formatRating(rating)}`,
    hasPreviousWeek && describeMovement(ranking),
  ];

  return (
    <View style={[styles.frame, isLast && styles.lastFrame]}>
      <Touchable
        aria-label={summary.filter(Boolean).join(", ")}
        tabIndex={isFocusable ? 0 : -1}
        onPress={() => navigation.navigate("Team", { teamId: team.id, season })}
        style={styles.row}
      >
        <View style={styles.rank}>
          <Text variant="cardTitle" style={styles.rankNumber}>
            {rank}
          </Text>
          {hasPreviousWeek && <Movement rank={rank} prevRank={prevRank} />}
        </View>
        <View style={[styles.ring, medalColor && { borderWidth: 2.5, borderColor: medalColor }]}>
          <TeamMark team={team} size={35} />
        </View>
        <View style={styles.labels}>
          <Text variant="label">
            {team.name}
            <FollowedMarker teamId={team.id} />
          </Text>
          <Text variant="meta" color="secondary">
            {joinDetails(hasRating && record, conferenceName)}
          </Text>
        </View>
        <StatFigure
          label={hasRating ? "Rating" : "Record"}
          value={hasRating ? formatRating(rating) : record}
          style={styles.figure}
        />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  lastFrame: { borderBottomLeftRadius: RADII.group, borderBottomRightRadius: RADII.group },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    padding: SPACING.gap,
    paddingRight: SPACING.medium,
  },
  rank: { minWidth: 32, alignItems: "center" },
  rankNumber: { fontWeight: "900" },
  ring: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  labels: { flex: 1 },
  figure: { alignItems: "flex-end", gap: 0, marginLeft: SPACING.tight },
}));
