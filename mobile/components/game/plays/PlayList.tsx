import { groupPlays } from "@chalkline/core/plays/groupPlays";
import type { Play } from "@chalkline/core/schemas/plays";
import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HalfInningCard } from "@/components/game/plays/HalfInningCard";
import { PitchKey } from "@/components/game/plays/PitchKey";
import { formatSwing } from "@/components/game/plays/playLabels";
import { listTopTurningPoints } from "@/components/game/plays/topTurningPoints";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";

type PlayFilter = "all" | "scoring" | "turning";

interface PlayListProps extends GameTeams {
  plays: Play[];
  pregameProbability: number | null;
}

export const PlayList = memo(function PlayList({
  plays,
  pregameProbability,
  ...teams
}: PlayListProps) {
  const [selectedFilter, setFilter] = useState<PlayFilter>("all");
  const swingLabels = new Map(
    listTopTurningPoints(pregameProbability, plays).map((point) => [
      point.play,
      formatSwing(point, teams),
    ]),
  );
  // A correction can remove every turning point, and their chip with them.
  const filter = selectedFilter === "turning" && swingLabels.size === 0 ? "all" : selectedFilter;
  const includesPlay = {
    all: () => true,
    scoring: (play: Play) => play.runsScored > 0,
    turning: (play: Play) => swingLabels.has(play),
  }[filter];
  const halfInnings = groupPlays(plays.filter(includesPlay));
  const renderChip = (value: PlayFilter, label: string) => (
    <Chip label={label} isSelected={filter === value} onPress={() => setFilter(value)} />
  );

  return (
    <View testID="play-list" style={styles.list}>
      <ChipRow>
        {renderChip("all", "All plays")}
        {renderChip("scoring", "Scoring plays")}
        {swingLabels.size > 0 && renderChip("turning", "Turning points")}
      </ChipRow>
      {plays.some(({ pitchSequence }) => pitchSequence) && <PitchKey />}
      {halfInnings.length === 0 && filter === "scoring" && (
        <Notice message="No scoring plays have been reported." />
      )}
      {halfInnings.map((halfInning) => (
        <HalfInningCard
          key={`${halfInning.half}-${halfInning.inning}`}
          halfInning={halfInning}
          teams={teams}
          swingLabels={swingLabels}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ list: { gap: SPACING.gap, marginTop: -SPACING.gap } });
