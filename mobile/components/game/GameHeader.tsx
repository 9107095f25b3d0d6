import { formatRelativeDate } from "@chalkline/core/format/dates";
import { formatGameStatus, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { GameHeaderTeam } from "@/components/game/GameHeaderTeam";
import { GameSituation } from "@/components/game/GameSituation";
import { Card } from "@/components/ui/Card";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useToday } from "@/hooks/useClock";
import { useGameNotes } from "@/hooks/useGameNotes";
import type { GameTeams } from "@/hooks/useGameTeams";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsDoubleheader } from "@/slices/latestGames";
import { addOpacity } from "@/utils/color";
import { joinDetails } from "@/utils/joinDetails";

/** The most of a team's colour that leaves light text readable over navy. */
const TINT_OPACITY = 0.38;

const getTint = (team: Team) => addOpacity(team.primaryColor ?? BRAND.slate, TINT_OPACITY);

interface GameHeaderProps {
  game: Game;
  teams: GameTeams;
  detail: GameDetail | undefined;
}

export function GameHeader({ game, teams, detail }: GameHeaderProps) {
  const isDoubleheader = useAppSelector((state) => selectIsDoubleheader(state, game));
  const notes = useGameNotes(game, isDoubleheader);
  const status = formatGameStatus(game);
  const dateAndVenue = [formatRelativeDate(game.date, useToday()), detail?.game.venue];
  const matchupWord = game.neutral ? "vs" : "at";
  return (
    <Card isFlush style={styles.card}>
      <LinearGradient
        colors={[getTint(teams.away), BRAND.navy, getTint(teams.home)]}
        start={[0, 0.5]}
        end={[1, 0.5]}
        style={styles.scoreboard}
      >
        <View style={styles.status}>
          {game.status === "live" && <Pill label="LIVE" accent="live" />}
          {status !== "Live" && (
            <Text variant="cardTitle" style={styles.statusLabel}>
              {status}
            </Text>
          )}
        </View>
        {notes !== "" && (
          <Text variant="smallLabel" style={styles.notes}>
            {notes}
          </Text>
        )}
        <View style={styles.teams}>
          <GameHeaderTeam game={game} side="away" team={teams.away} />
          <Text variant="cardTitle" allowFontScaling={false} style={styles.separator}>
            {hasScoreToShow(game) ? "–" : matchupWord}
          </Text>
          <GameHeaderTeam game={game} side="home" team={teams.home} />
        </View>
        <Text variant="meta" style={styles.venue}>
          {joinDetails(...dateAndVenue)}
        </Text>
      </LinearGradient>
      <GameSituation game={game} detail={detail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.sheet },
  scoreboard: {
    alignItems: "center",
    gap: SPACING.medium,
    paddingVertical: SPACING.gutter,
    paddingHorizontal: 14,
    backgroundColor: BRAND.navy,
  },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  statusLabel: { color: BRAND.onNavy },
  notes: { marginTop: -SPACING.gap, color: BRAND.gold, textAlign: "center" },
  teams: { width: "100%", maxWidth: 520, flexDirection: "row" },
  separator: { marginTop: 17, marginHorizontal: 3, color: BRAND.onNavySecondary },
  venue: { color: BRAND.onNavySecondary, textAlign: "center" },
});
