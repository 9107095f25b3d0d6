import { SIDES } from "@chalkline/core/plays/halfInnings";
import { countLineScoreInnings, formatInningRuns } from "@chalkline/core/stats/boxScore";
import type { Game, LineScore, Side } from "@chalkline/core/schemas/games";
import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { StatKey } from "@/components/stats/StatKey";
import { useStatKey } from "@/components/stats/useStatKey";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Text, type TextProps } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";
import { createThemedStyles } from "@/hooks/useTheme";

const HEADING_HEIGHT = 32;

function Figure(props: TextProps) {
  return <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} {...props} />;
}

interface LineScoreTableProps {
  game: Game;
  lineScore: LineScore;
  teams: GameTeams;
}

/** Runs by inning. The teams and the R, H and E totals stay pinned while extra innings scroll. */
export function LineScoreTable({ game, lineScore, teams }: LineScoreTableProps) {
  const styles = useStyles();
  const { getToggleProps, keyProps } = useStatKey(["R", "H", "E"]);
  const innings = Array.from(
    { length: countLineScoreInnings(game, lineScore) },
    (_, index) => index + 1,
  );

  function renderColumn(
    heading: string,
    description: string,
    getValue: (side: Side) => string | number | null,
  ) {
    const isCurrentInning = game.status === "live" && heading === String(game.inning);
    const values = SIDES.map((side) => `${teams[side].short} ${getValue(side) ?? "unknown"}`);
    return (
      <View
        key={heading}
        accessible
        role="group"
        aria-label={`${description}: ${values.join(", ")}`}
        style={[styles.column, isCurrentInning && styles.currentInning]}
      >
        <View style={styles.heading}>
          <Figure variant="caption" color={isCurrentInning ? "primary" : "secondary"}>
            {heading}
          </Figure>
        </View>
        {SIDES.map((side) => (
          <View key={side} style={styles.cell}>
            <Figure
              variant={heading === "R" ? "smallLabel" : "small"}
              color={getValue(side) === "0" ? "secondary" : "text"}
            >
              {getValue(side) ?? MISSING_FIGURE}
            </Figure>
          </View>
        ))}
      </View>
    );
  }

  return (
    <View role="group" aria-label="Line score" style={styles.table}>
      <View style={styles.columns}>
        <View style={styles.teams}>
          <View style={styles.heading} />
          {SIDES.map((side) => (
            <Touchable
              key={side}
              link={buildLink("Team", { teamId: teams[side].id })}
              style={[styles.cell, styles.team]}
            >
              <Figure variant="smallLabel">{teams[side].abbreviation}</Figure>
            </Touchable>
          ))}
        </View>
        <HorizontalScroll
          headerHeight={HEADING_HEIGHT}
          startsAtEnd={innings.length > game.scheduledInnings}
        >
          <View style={styles.columns}>
            {innings.map((inning) =>
              renderColumn(String(inning), `Inning ${inning}`, (side) =>
                formatInningRuns(game, lineScore, side, inning),
              ),
            )}
          </View>
        </HorizontalScroll>
        <Touchable {...getToggleProps()} style={styles.totals}>
          {renderColumn("R", "Runs", (side) => (side === "home" ? game.homeRuns : game.awayRuns))}
          {renderColumn("H", "Hits", (side) => lineScore[side].hits)}
          {renderColumn("E", "Errors", (side) => lineScore[side].errors)}
        </Touchable>
      </View>
      {keyProps && <StatKey {...keyProps} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  table: {
    overflow: "hidden",
    backgroundColor: colors.card,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  columns: { flexDirection: "row" },
  teams: { borderRightWidth: 1, borderRightColor: colors.border },
  totals: {
    minWidth: "25%",
    flexDirection: "row",
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
  },
  column: { flexGrow: 1, minWidth: 18 },
  currentInning: { backgroundColor: accents.primary.tint },
  heading: {
    height: HEADING_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
    backgroundColor: colors.inset,
  },
  cell: {
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.tight,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  team: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "flex-start",
    paddingLeft: SPACING.gap,
    paddingRight: SPACING.tight,
  },
}));
