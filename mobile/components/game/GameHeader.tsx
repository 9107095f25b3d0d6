import {
  formatStatusOnDate,
  getWinningSide,
  hasScoreToShow,
} from "@chalkline/core/games/gameStatus";
import { listOccasions } from "@chalkline/core/games/occasions";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { LinearGradient } from "expo-linear-gradient";
import { type LayoutRectangle, StyleSheet, View } from "react-native";

import { FinalView } from "@/components/game/FinalView";
import { GameHeaderTeam } from "@/components/game/GameHeaderTeam";
import { GameSetting } from "@/components/game/GameSetting";
import { LiveView } from "@/components/game/live/LiveView";
import { OccasionBanner } from "@/components/game/OccasionBanner";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import type { GameTeams } from "@/hooks/useGameTeams";
import { addOpacity } from "@/utils/color";

/** The most of a team's colour that leaves light text readable over navy. */
const TINT_OPACITY = 0.38;

const getTint = (team: Team) => addOpacity(team.primaryColor ?? BRAND.slate, TINT_OPACITY);

interface GameHeaderProps {
  game: Game;
  teams: GameTeams;
  detail: GameDetail | undefined;
  /** Receives the frame of the navy band that holds the score, within the card. */
  onScoreboardLayout: (frame: LayoutRectangle) => void;
}

function StatusLine({ game, teams }: Pick<GameHeaderProps, "game" | "teams">) {
  const status = formatStatusOnDate(game, useToday());
  const winner = getWinningSide(game);
  return (
    <View style={styles.status}>
      {game.status === "live" && <Pill label="LIVE" accent="live" />}
      {winner && <Pill label={status} />}
      {status !== "Live" && (
        <Text variant="cardTitle" style={styles.statusLabel}>
          {winner ? `${teams[winner].short} wins` : status}
        </Text>
      )}
    </View>
  );
}

/** The score with what it means, above the live view or a final's decisions and turning point. */
export function GameHeader({ game, teams, detail, onScoreboardLayout }: GameHeaderProps) {
  const names = { away: teams.away.short, home: teams.home.short };
  const occasions = detail ? listOccasions(detail, names) : [];
  const matchupWord = game.neutral ? "vs" : "at";
  return (
    <Card isFlush style={styles.card}>
      <OccasionBanner occasions={occasions} />
      <LinearGradient
        colors={[getTint(teams.away), BRAND.navy, getTint(teams.home)]}
        start={[0, 0.5]}
        end={[1, 0.5]}
        onLayout={({ nativeEvent }) => onScoreboardLayout(nativeEvent.layout)}
        style={styles.scoreboard}
      >
        <StatusLine game={game} teams={teams} />
        <View style={styles.teams}>
          <GameHeaderTeam game={game} side="away" team={teams.away} />
          <Text variant="cardTitle" allowFontScaling={false} style={styles.separator}>
            {hasScoreToShow(game) ? "–" : matchupWord}
          </Text>
          <GameHeaderTeam game={game} side="home" team={teams.home} />
        </View>
        <GameSetting
          game={game}
          venue={detail?.game.venue}
          hasTitleBanner={occasions[0]?.kind === "title"}
        />
      </LinearGradient>
      {game.status === "live" && <LiveView game={game} teams={teams} detail={detail} />}
      {game.status === "final" && detail && <FinalView detail={detail} teams={teams} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.sheet },
  scoreboard: {
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: SPACING.medium,
    paddingHorizontal: 14,
    backgroundColor: BRAND.navy,
  },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  statusLabel: { flexShrink: 1, color: BRAND.onNavy },
  teams: { width: "100%", maxWidth: 520, flexDirection: "row" },
  separator: { marginTop: 17, marginHorizontal: 3, color: BRAND.onNavySecondary },
});
