import {
  type ConferenceTable,
  getConferenceRecord,
} from "@chalkline/core/rankings/conferenceTables";
import type { Standing } from "@chalkline/core/schemas/standings";
import { formatRate, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { useWindowDimensions, View } from "react-native";

import { FollowedMarker } from "@/components/stats/FollowedMarker";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { RowCard } from "@/components/stats/RowCard";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text, type TextProps } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { COMPACT_LAYOUT_WIDTH, MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

const MIN_WIDTH_WITH_WIDE_COLUMNS = 600;
const WIDE_COLUMN_SCALE = 1.7;

const STREAK_COLUMN = { heading: "Strk", wideHeading: "Streak", width: 40 };

const COLUMNS = [
  {
    heading: "Conf",
    wideHeading: "Conference",
    name: "conference",
    width: 50,
    format: (standing: Standing) => formatRecord(getConferenceRecord(standing)),
  },
  {
    heading: "Pct",
    wideHeading: "Pct",
    name: "percentage",
    width: 38,
    format: ({ confPct }: Standing) => formatRate(confPct),
  },
  { heading: "Ovr", wideHeading: "Overall", name: "overall", width: 52, format: formatRecord },
];

function Cell({ width, ...props }: TextProps & { width: number }) {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      {...props}
      style={{ width, textAlign: "center" }}
    />
  );
}

interface StandingsTableProps {
  table: ConferenceTable;
  getTeam: GetTeam;
  onSelectTeam: (teamId: string) => void;
}

export function StandingsTable({ table, getTeam, onSelectTeam }: StandingsTableProps) {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const textScale = Math.min(Math.max(fontScale, 1), MAX_COMPACT_FONT_SCALE);
  const isWide = windowWidth >= MIN_WIDTH_WITH_WIDE_COLUMNS;
  const scale = isWide ? WIDE_COLUMN_SCALE : textScale;
  const hasMarks = windowWidth >= COMPACT_LAYOUT_WIDTH * textScale;

  function renderRow(standing: Standing) {
    const { teamId, streak } = standing;
    const team = getTeam(teamId);
    const figures = COLUMNS.map(({ name, format }) => `${name} ${format(standing)}`);
    return (
      <Touchable
        key={teamId}
        aria-label={[team.short, ...figures, `streak ${streak || "none"}`].join(", ")}
        onPress={() => onSelectTeam(teamId)}
        style={styles.row}
      >
        <View style={styles.team}>
          {hasMarks && <TeamMark team={team} size={28} />}
          <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
            {team.pollRank !== null && (
              <Text variant="meta" color="secondary">{`#${team.pollRank} `}</Text>
            )}
            {isWide ? team.name : team.short}
            <FollowedMarker teamId={teamId} />
          </Text>
        </View>
        {COLUMNS.map(({ name, width, format }, index) => (
          <Cell key={name} variant={index === 0 ? "smallLabel" : "small"} width={width * scale}>
            {format(standing)}
          </Cell>
        ))}
        <View style={{ width: STREAK_COLUMN.width * scale }}>
          <OutcomePill label={streak || MISSING_FIGURE} style={styles.streak} />
        </View>
      </Touchable>
    );
  }

  return (
    <RowCard>
      <View aria-hidden style={[styles.row, styles.header]}>
        <Text variant="caption" color="secondary" style={styles.team}>
          Team
        </Text>
        {[...COLUMNS, STREAK_COLUMN].map(({ heading, wideHeading, width }) => (
          <Cell key={heading} variant="caption" color="secondary" width={width * scale}>
            {isWide ? wideHeading : heading}
          </Cell>
        ))}
      </View>
      {table.standings.map(renderRow)}
    </RowCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: SPACING.tight,
    paddingLeft: 10,
    paddingRight: 6,
  },
  header: { minHeight: 36, backgroundColor: colors.inset },
  team: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  name: { flex: 1, fontSize: 14, lineHeight: 18 },
  streak: {
    minWidth: 34,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
  },
}));
