import { formatStat } from "@chalkline/core/format/statFormat";
import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { LiveGame, LivePlayer } from "@chalkline/core/schemas/liveGame";
import { findBoxLine, summarizeBoxLine } from "@chalkline/core/stats/boxScore";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderSection } from "@/components/game/HeaderSection";
import { PlayerTarget } from "@/components/game/PlayerTarget";
import { ResultBadge } from "@/components/game/plays/ResultBadge";
import { BadgedName } from "@/components/ui/BadgedName";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { SPACING } from "@/constants/layout";
import { formatQuantity } from "@/utils/formatQuantity";

interface MatchupPlayerProps {
  caption: string;
  player: LivePlayer & { season: Record<string, number | null> | null };
  line: GameDetail["box"][number] | undefined;
  /** Follows today's line. */
  children?: ReactNode;
}

/** A batting average needs no label. */
function formatSeasonFigure(key: string, value: number): string {
  return key === "AVG" ? formatStat(key, value) : `${formatStat(key, value)}\u00A0${key}`;
}

function MatchupPlayer({ caption, player, line, children }: MatchupPlayerProps) {
  const todayLine = line ? summarizeBoxLine(line) : "";
  const seasonLine = Object.entries(player.season ?? {})
    .flatMap(([key, value]) => (value === null ? [] : formatSeasonFigure(key, value)))
    .join(", ");
  return (
    <PlayerTarget playerId={player.playerId} style={styles.player}>
      <Text variant="caption" color="secondary">
        {caption}
      </Text>
      <BadgedName
        variant="cardTitle"
        color={player.playerId ? "primary" : "text"}
        badge={line?.verified && <VerifiedCheck size={14} />}
      >
        {player.name}
      </BadgedName>
      {todayLine !== "" && <Text variant="smallLabel">{todayLine}</Text>}
      <View style={styles.badges}>{children}</View>
      {seasonLine !== "" && (
        <Text variant="meta" color="secondary">
          Season: {seasonLine}
        </Text>
      )}
    </PlayerTarget>
  );
}

/** The batter and the pitcher, each with today's line above the season's. */
export function Matchup({
  detail: { box, plays },
  live: { batter, pitcher },
}: {
  detail: GameDetail;
  live: LiveGame;
}) {
  if (!batter && !pitcher) return null;
  return (
    <HeaderSection isRow style={styles.matchup}>
      {batter && (
        <MatchupPlayer caption="At bat" player={batter} line={findBoxLine(box, "bat", batter)}>
          {listPlateAppearances(plays, batter.playerId, "bat").map(({ id, badge }) => (
            <ResultBadge key={id} badge={badge} isSmall />
          ))}
        </MatchupPlayer>
      )}
      {pitcher && (
        <MatchupPlayer
          caption="Pitching"
          player={pitcher}
          line={findBoxLine(box, "pitch", pitcher)}
        >
          {pitcher.pitchCount !== null && (
            <Pill
              label={formatQuantity(pitcher.pitchCount, "pitch", "pitches")}
              style={styles.pitchCount}
            />
          )}
        </MatchupPlayer>
      )}
    </HeaderSection>
  );
}

const styles = StyleSheet.create({
  matchup: { gap: SPACING.gap },
  player: { flex: 1, gap: 2, paddingVertical: 10 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  pitchCount: { paddingHorizontal: 6, paddingVertical: 3.5, borderRadius: 6 },
});
