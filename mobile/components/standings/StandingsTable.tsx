import { calculateGamesBack, describeGamesBack } from "@chalkline/core/rankings/conferenceRace";
import {
  type ConferenceTable,
  getConferenceRecord,
} from "@chalkline/core/rankings/conferenceTables";
import type { Standing } from "@chalkline/core/schemas/standings";
import { formatRate, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { useWindowDimensions, View } from "react-native";

import { listStandingsColumns } from "@/components/standings/standingsColumns";
import { FollowedMarker } from "@/components/stats/FollowedMarker";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { RowCard } from "@/components/stats/RowCard";
import { StatHeadings } from "@/components/stats/StatHeadings";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text, type TextProps } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

const MIN_WIDTH_WITH_WIDE_COLUMNS = 760;
const MIN_WIDTH_WITH_MARKS = 375;
/** The share of the window that each column of a wide table takes. */
const WIDE_COLUMN_SHARE = 0.112;
const MAX_WIDE_COLUMN_WIDTH = 132;

const STREAK_COLUMN = { heading: "Strk", wideHeading: "Streak", width: 38 };

function describeStanding(table: ConferenceTable, standing: Standing): string {
  const figures = [
    `conference ${formatRecord(getConferenceRecord(standing))}`,
    `percentage ${formatRate(standing.confPct)}`,
    `overall ${formatRecord(standing)}`,
    `streak ${standing.streak || "none"}`,
    describeGamesBack(calculateGamesBack(table.standings, standing)),
  ];
  return figures.filter(Boolean).join(", ");
}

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
  const hasMarks = windowWidth >= MIN_WIDTH_WITH_MARKS * textScale;
  const columns = listStandingsColumns(table.standings, getTeam, isWide);
  const headings = [...columns, STREAK_COLUMN];
  const scaleWidth = (width: number) =>
    isWide ? Math.min(windowWidth * WIDE_COLUMN_SHARE, MAX_WIDE_COLUMN_WIDTH) : width * textScale;

  function renderRow(standing: Standing) {
    const { teamId, streak } = standing;
    const team = getTeam(teamId);
    return (
      <Touchable
        key={teamId}
        aria-label={`${team.short}, ${describeStanding(table, standing)}`}
        onPress={() => onSelectTeam(teamId)}
        style={styles.row}
      >
        <View style={styles.team}>
          {hasMarks && <TeamMark team={team} size={28} />}
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={[styles.name, !hasMarks && styles.compactName]}
          >
            {team.pollRank !== null && (
              <Text variant="meta" color="secondary">{`#${team.pollRank} `}</Text>
            )}
            {isWide ? team.name : team.short}
            <FollowedMarker teamId={teamId} />
          </Text>
        </View>
        {columns.map(({ heading, width, format }, index) => (
          <Cell
            key={heading}
            variant={index === 0 ? "smallLabel" : "small"}
            width={scaleWidth(width)}
          >
            {format(standing)}
          </Cell>
        ))}
        <View style={{ width: scaleWidth(STREAK_COLUMN.width) }}>
          <OutcomePill label={streak || MISSING_FIGURE} style={styles.streak} />
        </View>
      </Touchable>
    );
  }

  return (
    <RowCard>
      <StatHeadings
        labels={headings.map(({ heading }) => heading)}
        style={[styles.row, styles.header]}
      >
        <Text variant="caption" color="secondary" style={styles.team}>
          Team
        </Text>
        {headings.map(({ heading, wideHeading, width }) => (
          <Cell key={heading} variant="caption" color="secondary" width={scaleWidth(width)}>
            {isWide ? wideHeading : heading}
          </Cell>
        ))}
      </StatHeadings>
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
    paddingRight: SPACING.tight,
  },
  header: { backgroundColor: colors.inset },
  team: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  name: { flex: 1, fontSize: 14, lineHeight: 18 },
  compactName: { fontSize: 13, letterSpacing: -0.2 },
  streak: {
    minWidth: 34,
    alignSelf: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
  },
}));
