import { buildGameContext, type ContextDirectory } from "@chalkline/core/games/gameContext";
import { findGameFlag } from "@chalkline/core/games/gameFlags";
import { describeGame } from "@chalkline/core/games/gameStatus";
import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import type { DecisionNames } from "@chalkline/core/schemas/decisions";
import type { Game } from "@chalkline/core/schemas/games";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { GameCardContext } from "@/components/scores/GameCardContext";
import { GameCardStatus } from "@/components/scores/GameCardStatus";
import { GameCardTeam } from "@/components/scores/GameCardTeam";
import { Card } from "@/components/ui/Card";
import { PressableLink } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useGameNotes } from "@/hooks/useGameNotes";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

interface GameCardViewProps {
  game: Game;
  decisions: DecisionNames | undefined;
  directory: { getTeam: GetTeam } & ContextDirectory;
  isDoubleheader: boolean;
  maxContextLength: number;
}

export const GameCardView = memo(function GameCardView({
  game,
  decisions,
  directory,
  isDoubleheader,
  maxContextLength,
}: GameCardViewProps) {
  const styles = useStyles();
  const notes = useGameNotes(game, isDoubleheader);
  const awayTeam = getTeamAtGame(game, directory.getTeam(game.awayId));
  const homeTeam = getTeamAtGame(game, directory.getTeam(game.homeId));
  const summary = describeGame(game, awayTeam.short, homeTeam.short);
  return (
    <Card isFlush testID="game-card" style={styles.card}>
      {/* The link lies under the content: screen readers cannot reach a star inside it. */}
      <PressableLink
        aria-label={notes ? `${summary}, ${notes}` : summary}
        link={buildLink("Game", { gameId: game.id })}
        style={({ pressed }) => [StyleSheet.absoluteFill, styles.link, pressed && styles.pressed]}
      />
      <View style={styles.body}>
        <View style={styles.teams}>
          <GameCardTeam game={game} side="away" team={awayTeam} />
          <GameCardTeam game={game} side="home" team={homeTeam} />
        </View>
        <View aria-hidden style={styles.status}>
          <GameCardStatus game={game} />
        </View>
      </View>
      <GameCardContext
        context={buildGameContext(game, directory, decisions)}
        notes={notes}
        flag={findGameFlag(game)}
        maxLength={maxContextLength}
      />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexGrow: 1 },
  link: { borderRadius: RADII.card - 1, outlineOffset: -2 },
  pressed: { backgroundColor: colors.inset },
  body: {
    flexGrow: 1,
    flexDirection: "row",
    paddingVertical: SPACING.tight,
    pointerEvents: "box-none",
  },
  teams: { flex: 1, justifyContent: "center", paddingRight: 10, pointerEvents: "box-none" },
  status: {
    minWidth: 86,
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    marginVertical: SPACING.tight,
    paddingHorizontal: SPACING.tight,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    pointerEvents: "none",
  },
}));
