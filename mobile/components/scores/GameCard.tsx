import { describeGame } from "@chalkline/core/games/gameStatus";
import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { GameCardStatus } from "@/components/scores/GameCardStatus";
import { GameCardTeam } from "@/components/scores/GameCardTeam";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useGameNotes } from "@/hooks/useGameNotes";
import { useLatestGame } from "@/hooks/useLatestGame";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface GameCardContentProps {
  game: Game;
  awayTeam: Team;
  homeTeam: Team;
  isDoubleheader: boolean;
}

const GameCardContent = memo(function GameCardContent({
  game,
  awayTeam,
  homeTeam,
  isDoubleheader,
}: GameCardContentProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const notes = useGameNotes(game, isDoubleheader);
  const summary = describeGame(game, awayTeam.short, homeTeam.short);
  return (
    <Card isFlush testID="game-card" style={styles.card}>
      {/* The button lies under the content: screen readers cannot reach a star inside a button. */}
      <Pressable
        role="button"
        aria-label={notes ? `${summary}, ${notes}` : summary}
        onPress={() => navigation.navigate("Game", { gameId: game.id })}
        style={({ pressed }) => [StyleSheet.absoluteFill, styles.button, pressed && styles.pressed]}
      />
      <View style={styles.body}>
        <View style={styles.teams}>
          <GameCardTeam game={game} side="away" team={getTeamAtGame(game, awayTeam)} />
          <GameCardTeam game={game} side="home" team={getTeamAtGame(game, homeTeam)} />
        </View>
        <View aria-hidden style={[styles.status, game.status === "live" && styles.liveStatus]}>
          <GameCardStatus game={game} />
        </View>
      </View>
      {notes !== "" && (
        <View aria-hidden style={styles.notes}>
          <Text variant="meta" color="secondary">
            {notes}
          </Text>
        </View>
      )}
    </Card>
  );
});

interface GameCardProps {
  game: Game;
  getTeam: GetTeam;
  isDoubleheader?: boolean;
}

export function GameCard({ game, getTeam, isDoubleheader = game.gameNumber > 1 }: GameCardProps) {
  const latestGame = useLatestGame(game);
  return (
    <GameCardContent
      game={latestGame}
      awayTeam={getTeam(latestGame.awayId)}
      homeTeam={getTeam(latestGame.homeId)}
      isDoubleheader={isDoubleheader}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  button: { borderRadius: RADII.card - 1, outlineOffset: -2 },
  pressed: { backgroundColor: colors.inset },
  body: {
    flexGrow: 1,
    flexDirection: "row",
    paddingVertical: SPACING.gap,
    pointerEvents: "box-none",
  },
  teams: {
    flex: 1,
    justifyContent: "center",
    paddingLeft: SPACING.medium,
    paddingRight: 10,
    pointerEvents: "box-none",
  },
  status: {
    minWidth: 72,
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: SPACING.tight,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    pointerEvents: "none",
  },
  liveStatus: { minWidth: 86 },
  notes: {
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    pointerEvents: "none",
  },
}));
