import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { LiveGame } from "@chalkline/core/schemas/liveGame";
import type { TextSpan } from "@chalkline/core/schemas/plays";
import { findBoxLine } from "@chalkline/core/stats/boxScore";
import { StyleSheet } from "react-native";

import { HeaderSection } from "@/components/game/HeaderSection";
import { PlayerTile } from "@/components/game/PlayerTile";
import { LinkedNames } from "@/components/recap/LinkedNames";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

const BREAK_CAPTIONS = ["Leading off", "On deck", "Third up"];

/** The next batters: one line during a half inning, and a tile each between half innings. */
export function DueUp({
  box,
  live: { dueUp, isInningBreak },
}: {
  box: GameDetail["box"];
  live: LiveGame;
}) {
  if (dueUp.length === 0) return null;
  if (isInningBreak) {
    return (
      <HeaderSection isRow>
        {BREAK_CAPTIONS.map((caption, index) => {
          const player = dueUp[index];
          return (
            player && (
              <PlayerTile
                key={caption}
                caption={caption}
                name={player.name}
                line={findBoxLine(box, "bat", player)}
              />
            )
          );
        })}
      </HeaderSection>
    );
  }

  const spans = dueUp.flatMap(({ playerId, name }, index): TextSpan[] => [
    { text: index === 0 ? "" : ", " },
    { text: name, target: playerId === null ? undefined : { type: "player", id: playerId } },
  ]);
  return (
    <HeaderSection isRow style={styles.row}>
      <Text variant="caption" color="secondary">
        Due up
      </Text>
      <Text variant="small" style={styles.names}>
        <LinkedNames spans={spans} />
      </Text>
    </HeaderSection>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", gap: SPACING.gap, paddingVertical: SPACING.gap },
  names: { flex: 1 },
});
