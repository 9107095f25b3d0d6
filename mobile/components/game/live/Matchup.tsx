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
import { Text } from "@/components/ui/Text";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { SPACING } from "@/constants/layout";
import { joinDetails } from "@/utils/joinDetails";

interface MatchupPlayerProps {
  caption: string;
  player: LivePlayer & { season: Record<string, number | null> | null };
  line: GameDetail["box"][number] | undefined;
  /** Follows today's line. */
  children?: ReactNode;
}

function MatchupPlayer({ caption, player, line, children }: MatchupPlayerProps) {
  const todayLine = line ? summarizeBoxLine(line) : "";
  const seasonLine = Object.entries(player.season ?? {})
    .flatMap(([key, value]) => (value === null ? [] : `${formatStat(key, value)}\u00A0${key}`))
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
      <View style={styles.today}>
        {todayLine !== "" && <Text variant="smallLabel">{todayLine}</Text>}
        {children}
      </View>
      {seasonLine !== "" && (
        <Text variant="meta" color="secondary">
          {seasonLine}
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
          caption={joinDetails("Pitching", formatPitchCount(pitcher.pitchCount))}
          player={pitcher}
          line={findBoxLine(box, "pitch", pitcher)}
        />
      )}
    </HeaderSection>
  );
}

function formatPitchCount(pitchCount: number | null): string | null {
  if (pitchCount === null) return null;
  return pitchCount === 1 ? "1\u00A0pitch" : `${pitchCount}\u00A0pitches`;
}

const styles = StyleSheet.create({
  matchup: { gap: SPACING.gap },
  player: { flex: 1, gap: 2, paddingVertical: 10 },
  today: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.tight },
});
