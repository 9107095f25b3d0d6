import { formatCount } from "@chalkline/core/games/gameStatus";
import { listAtBatPitches, PITCH_NAMES } from "@chalkline/core/plays/pitches";
import type { Game } from "@chalkline/core/schemas/games";
import { StyleSheet } from "react-native";

import { HeaderSection } from "@/components/game/HeaderSection";
import { PitchDots } from "@/components/game/plays/PitchDots";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

function describeCount({ balls, strikes }: Game): string {
  return `${balls} ${balls === 1 ? "ball" : "balls"}, ${strikes} ${strikes === 1 ? "strike" : "strikes"}`;
}

/** The pitches to the current batter, and what the last one was. */
export function AtBatPitches({ game, sequence }: { game: Game; sequence: string | null }) {
  if (formatCount(game) === null) return null;
  const { pitches, isSequence } = listAtBatPitches(game, sequence);
  const lastPitch = pitches.at(-1);
  return (
    <HeaderSection isRow style={styles.row}>
      {lastPitch ? (
        <>
          <PitchDots pitches={pitches} size={22} isNumbered={isSequence} />
          <Text variant="smallLabel">
            {isSequence ? PITCH_NAMES[lastPitch] : describeCount(game)}
          </Text>
        </>
      ) : (
        <Text variant="small" color="secondary">
          No pitches to this batter yet
        </Text>
      )}
    </HeaderSection>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
    borderTopWidth: 0,
  },
});
