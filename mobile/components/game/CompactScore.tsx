import {
  describeGame,
  formatCountAndOuts,
  formatGameStatus,
} from "@chalkline/core/games/gameStatus";
import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import type { Game } from "@chalkline/core/schemas/games";
import { useEffect, useState } from "react";
import { Animated, StyleSheet, useWindowDimensions, View } from "react-native";

import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { NATIVE_DRIVER } from "@/constants/animation";
import { COMPACT_LAYOUT_WIDTH } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { joinDetails } from "@/utils/joinDetails";

const ENTRY_DURATION_MS = 220;

/** Rises from the header card below, and shrinks into place. */
function useEntryStyle() {
  const prefersReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(prefersReducedMotion ? 1 : 0));
  useEffect(() => {
    const entry = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      ...NATIVE_DRIVER,
    });
    entry.start();
    return () => entry.stop();
  }, [progress]);
  const interpolate = (outputRange: number[]) =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  return {
    opacity: progress,
    transform: [{ translateY: interpolate([14, 0]) }, { scale: interpolate([1.35, 1]) }],
  };
}

/** The score in the screen's bar, once the header card's score has scrolled away. */
export function CompactScore({ game, teams }: { game: Game; teams: GameTeams }) {
  const entryStyle = useEntryStyle();
  const hasRoomForCount = useWindowDimensions().width >= COMPACT_LAYOUT_WIDTH;
  return (
    <Animated.View
      accessible
      role="heading"
      aria-label={describeGame(game, teams.away.short, teams.home.short)}
      style={[styles.row, entryStyle]}
    >
      <TeamMark team={teams.away} size={30} />
      <View style={styles.words}>
        <Text variant="figure" numberOfLines={1} allowFontScaling={false} style={styles.text}>
          {`${game.awayRuns ?? MISSING_FIGURE} – ${game.homeRuns ?? MISSING_FIGURE}`}
        </Text>
        <Text
          variant="meta"
          color="secondary"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}
        >
          {joinDetails(formatGameStatus(game), hasRoomForCount && formatCountAndOuts(game))}
        </Text>
      </View>
      <TeamMark team={teams.home} size={30} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  words: { flexShrink: 1 },
  text: { textAlign: "center" },
});
