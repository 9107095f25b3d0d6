import { formatStat } from "@chalkline/core/format/statFormat";
import { listPlateAppearances } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { LiveGame, LivePlayer } from "@chalkline/core/schemas/liveGame";
import { findBoxLine } from "@chalkline/core/stats/boxScore";
import { summarizeBoxLine } from "@chalkline/core/stats/lineText";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HeaderSection } from "@/components/game/HeaderSection";
import { PlayerTarget } from "@/components/game/PlayerTarget";
import { ResultBadge } from "@/components/game/plays/ResultBadge";
import { StatKey } from "@/components/stats/StatKey";
import { StatToggle, type StatToggleProps } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { BadgedName } from "@/components/ui/BadgedName";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { SPACING } from "@/constants/layout";
import { formatQuantity } from "@/utils/formatQuantity";

const BATTING_LABELS = ["AVG", "HR", "RBI", "BB"];
const PITCHING_LABELS = ["IP", "ER", "SO", "ERA"];

interface MatchupPlayerProps {
  caption: string;
  player: LivePlayer & { season: Record<string, number | null> | null };
  line: GameDetail["box"][number] | undefined;
  /** The props of the toggle that explains the lines' abbreviations. */
  toggleProps: StatToggleProps | undefined;
  /** Follows today's line. */
  children?: ReactNode;
}

/** A batting average needs no label. */
function formatSeasonFigure(key: string, value: number): string {
  return key === "AVG" ? formatStat(key, value) : `${formatStat(key, value)}\u00A0${key}`;
}

function MatchupPlayer({ caption, player, line, toggleProps, children }: MatchupPlayerProps) {
  const todayLine = line ? summarizeBoxLine(line) : "";
  const seasonLine = Object.entries(player.season ?? {})
    .flatMap(([key, value]) => (value === null ? [] : formatSeasonFigure(key, value)))
    .join(", ");
  return (
    <View style={styles.player}>
      <PlayerTarget playerId={player.playerId} style={styles.name}>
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
      </PlayerTarget>
      <StatToggle {...(todayLine + seasonLine !== "" && toggleProps)} style={styles.lines}>
        {todayLine !== "" && <Text variant="smallLabel">{todayLine}</Text>}
        <View style={styles.badges}>{children}</View>
        {seasonLine !== "" && (
          <Text variant="meta" color="secondary">
            Season: {seasonLine}
          </Text>
        )}
      </StatToggle>
    </View>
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
  const battingKey = useStatKey(BATTING_LABELS);
  const pitchingKey = useStatKey(PITCHING_LABELS);
  if (!batter && !pitcher) return null;
  return (
    <>
      <HeaderSection isRow style={styles.matchup}>
        {batter && (
          <MatchupPlayer
            caption="At bat"
            toggleProps={battingKey.getToggleProps()}
            player={batter}
            line={findBoxLine(box, "bat", batter)}
          >
            {listPlateAppearances(plays, batter.playerId, "bat").map(({ id, badge }) => (
              <ResultBadge key={id} badge={badge} isSmall />
            ))}
          </MatchupPlayer>
        )}
        {pitcher && (
          <MatchupPlayer
            caption="Pitching"
            toggleProps={pitchingKey.getToggleProps()}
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
      {battingKey.keyProps && <StatKey {...battingKey.keyProps} />}
      {pitchingKey.keyProps && <StatKey {...pitchingKey.keyProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  matchup: { gap: SPACING.gap },
  player: { flex: 1 },
  name: { gap: 2, paddingTop: 10, paddingBottom: 2 },
  lines: { flexGrow: 1, gap: 2, paddingBottom: 10 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  pitchCount: { paddingHorizontal: 6, paddingVertical: 3.5, borderRadius: 6 },
});
