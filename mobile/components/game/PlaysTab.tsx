import { groupPlays } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { HalfInningCard } from "@/components/game/HalfInningCard";
import { Chip, ChipRow } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";

export function PlaysTab({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const [isScoringOnly, setIsScoringOnly] = useState(false);
  const { game, plays } = detail;

  if (plays.length === 0) {
    const isOver = game.status === "final" || game.status === "cancelled";
    return (
      <EmptyState
        icon="list-outline"
        accent="slate"
        title={isOver ? "No play-by-play" : "No plays yet"}
        message={
          isOver
            ? "No plays were reported for this game."
            : "Plays appear here as they’re reported."
        }
      />
    );
  }

  const halfInnings = groupPlays(plays, { isScoringOnly });
  return (
    <View style={styles.list}>
      <ChipRow>
        <Chip
          label="All plays"
          isSelected={!isScoringOnly}
          onPress={() => setIsScoringOnly(false)}
        />
        <Chip
          label="Scoring plays"
          isSelected={isScoringOnly}
          onPress={() => setIsScoringOnly(true)}
        />
      </ChipRow>
      {halfInnings.length === 0 && <Notice message="No scoring plays have been reported." />}
      {halfInnings.map((halfInning) => (
        <HalfInningCard
          key={`${halfInning.half}-${halfInning.inning}`}
          halfInning={halfInning}
          teams={teams}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.gap, marginTop: -SPACING.gap } });
