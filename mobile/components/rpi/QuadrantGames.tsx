import { formatRecord } from "@chalkline/core/format/teamRecord";
import type { Sport } from "@chalkline/core/games/sports";
import { formatQuadrant, getQuadrantRecord, QUADRANTS } from "@chalkline/core/rankings/quadrants";
import type { ResumeGame, RpiTeam } from "@chalkline/core/schemas/rpi";
import { useState } from "react";
import { View } from "react-native";

import { describeQuadrant } from "@/components/rpi/describeQuadrant";
import { ResumeGameList } from "@/components/rpi/ResumeGameList";
import { Section } from "@/components/stats/Section";
import { SplitBar } from "@/components/stats/SplitBar";
import { StatFigure } from "@/components/stats/StatFigure";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TAB_LIST_PROPS } from "@/constants/accessibility";
import { RADII, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface QuadrantGamesProps {
  sport: Sport;
  rating: RpiTeam;
  games: ResumeGame[];
  getTeam: GetTeam;
}

/** A tab for each quadrant's record, above its games. It opens on the hardest one with a game. */
export function QuadrantGames({ sport, rating, games, getTeam }: QuadrantGamesProps) {
  const styles = useStyles();
  const [selectedQuadrant, setSelectedQuadrant] = useState(() =>
    Math.min(QUADRANTS.length, ...games.map((game) => game.quadrant)),
  );
  const selectedGames = games
    .filter((game) => game.quadrant === selectedQuadrant)
    .sort((first, second) => first.opponentRank - second.opponentRank);

  function renderTab(quadrant: number) {
    const record = getQuadrantRecord(rating, quadrant);
    const label = formatQuadrant(sport, quadrant);
    const isSelected = quadrant === selectedQuadrant;
    return (
      <Touchable
        key={quadrant}
        role="tab"
        aria-label={`${formatRecord(record)} against ${label}`}
        aria-selected={isSelected}
        hasHaptic
        onPress={() => setSelectedQuadrant(quadrant)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <StatFigure label={label} value={formatRecord(record)} variant="cardTitle" />
        <SplitBar
          shares={[
            { value: record.wins, color: "win" },
            { value: record.ties, color: "outline" },
            { value: record.losses, color: "loss" },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <Section title={sport === "baseball" ? "Games by quadrant" : "Games by opponent’s rank"}>
      <View {...TAB_LIST_PROPS} aria-label="Quadrants" style={styles.tabs}>
        {QUADRANTS.map(renderTab)}
      </View>
      <Text variant="small" color="secondary">
        {describeQuadrant(sport, selectedQuadrant)}
      </Text>
      <ResumeGameList games={selectedGames} getTeam={getTeam} emptyMessage="No such games." />
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { flexDirection: "row", gap: 6 },
  tab: {
    flexGrow: 1,
    minWidth: "21%",
    gap: 6,
    padding: SPACING.gap,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  selectedTab: { borderColor: colors.primary },
}));
