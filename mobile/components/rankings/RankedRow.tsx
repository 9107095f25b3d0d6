import type { Team } from "@chalkline/core/schemas/teams";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Movement } from "@/components/rankings/Movement";
import { FollowedMarker } from "@/components/stats/FollowedMarker";
import { type Stat, StatFigure } from "@/components/stats/StatFigure";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const MEDAL_COLORS = [BRAND.gold, BRAND.silver, BRAND.bronze];
const RANK_WIDTH = 46;
const MIN_WIDTH_WITH_INLINE_EXTRA = 720;

interface RankedRowProps extends Pick<
  TouchableProps,
  "aria-label" | "tabIndex" | "link" | "onPress"
> {
  rank: number;
  /** Null for a new entry. Undefined if the list has no previous week. */
  prevRank?: number | null;
  team?: Team;
  name: string;
  details: string;
  figure: Stat;
  /** Goes under the name, or beside it in a wide window. */
  extra?: ReactNode;
  isLast: boolean;
}

export function RankedRow({
  rank,
  prevRank,
  team,
  name,
  details,
  figure,
  extra,
  isLast,
  ...props
}: RankedRowProps) {
  const styles = useStyles();
  const isExtraInline = useWindowDimensions().width >= MIN_WIDTH_WITH_INLINE_EXTRA;
  const medalColor = MEDAL_COLORS[rank - 1];
  return (
    <View style={[styles.frame, isLast && styles.lastFrame]}>
      <Touchable {...props} style={styles.target}>
        <View style={styles.row}>
          <View style={styles.rank}>
            <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {rank}
            </Text>
            {prevRank !== undefined && <Movement rank={rank} prevRank={prevRank} />}
          </View>
          {team && (
            <View
              style={[styles.ring, medalColor && { borderWidth: 2.5, borderColor: medalColor }]}
            >
              <TeamMark team={team} size={35} />
            </View>
          )}
          <View style={styles.labels}>
            <Text variant="label">
              {name}
              {team && <FollowedMarker teamId={team.id} />}
            </Text>
            <Text variant="meta" color="secondary">
              {details}
            </Text>
          </View>
          {extra && isExtraInline && <View style={styles.inlineExtra}>{extra}</View>}
          <StatFigure {...figure} variant="label" style={styles.figure} />
        </View>
        {extra && !isExtraInline && <View style={styles.stackedExtra}>{extra}</View>}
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
  target: {
    gap: SPACING.tight,
    paddingVertical: SPACING.gap,
    paddingLeft: 6,
    paddingRight: SPACING.medium,
  },
  row: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  rank: { minWidth: RANK_WIDTH, alignItems: "center" },
  ring: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  labels: { flex: 1, marginLeft: 2 },
  figure: { alignItems: "flex-end", gap: 0, marginLeft: SPACING.tight },
  inlineExtra: { width: 320, marginRight: SPACING.medium },
  stackedExtra: { marginLeft: RANK_WIDTH + SPACING.gap },
}));
