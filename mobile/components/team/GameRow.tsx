import { formatShortDate } from "@chalkline/core/format/dates";
import {
  formatStatusOnDate,
  getStatusNote,
  hasScoreToShow,
} from "@chalkline/core/games/gameStatus";
import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import { getOutcome } from "@chalkline/core/games/results";
import { getOpponentId, getSite } from "@chalkline/core/rankings/sites";
import type { Game } from "@chalkline/core/schemas/games";
import { getTeamScore } from "@chalkline/core/games/teamScore";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { GameKind } from "@/components/team/GameKind";
import { OpponentName } from "@/components/team/OpponentName";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useLatestGame } from "@/hooks/useLatestGame";
import type { GetTeam } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

const MARK_SIZE = 32;

interface GameRowProps {
  game: Game;
  /** The team from whose side the game is told. */
  teamId: string;
  getTeam: GetTeam;
  isDoubleheader?: boolean;
}

/** One line of a team's schedule: opponent, date, and the result or start time. Opens the game. */
export function GameRow({
  game: listedGame,
  teamId,
  getTeam,
  isDoubleheader = listedGame.gameNumber > 1,
}: GameRowProps) {
  const game = useLatestGame(listedGame);
  const today = useToday();
  const opponent = getTeamAtGame(game, getTeam(getOpponentId(game, teamId)));
  const { teamRuns, opponentRuns } = getTeamScore(game, teamId);
  const hasScore = hasScoreToShow(game) && teamRuns !== null && opponentRuns !== null;
  const hasResult = hasScore && game.status === "final";
  const status = formatStatusOnDate(game, today);
  const details = [
    game.date === today ? "Today" : formatShortDate(game.date),
    isDoubleheader && `Game ${game.gameNumber}`,
    hasScore && game.status !== "live" && status,
    getStatusNote(game),
  ];

  return (
    <Touchable link={buildLink("Game", { gameId: game.id })} style={styles.target}>
      <View style={styles.row}>
        <TeamMark team={opponent} size={MARK_SIZE} />
        <View style={styles.labels}>
          <OpponentName
            name={opponent.name}
            site={getSite(game, teamId)}
            pollRank={opponent.pollRank}
          />
          <Text variant="meta" color="secondary">
            {joinDetails(...details)}
          </Text>
        </View>
        <View style={game.status === "live" ? styles.liveResult : styles.row}>
          {game.status === "live" && <Pill label={status} accent="live" />}
          {hasResult && (
            <OutcomePill label={getOutcome(teamRuns, opponentRuns)} style={styles.outcome} />
          )}
          {hasScore && (
            <Text variant="label" style={styles.score}>
              {`${teamRuns}–${opponentRuns}`}
            </Text>
          )}
          {!hasScore && game.status !== "live" && (
            <Text variant="smallLabel" color="secondary">
              {status}
            </Text>
          )}
        </View>
      </View>
      <GameKind game={game} style={styles.kind} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: 56,
    justifyContent: "center",
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  liveResult: { flexDirection: "column-reverse", alignItems: "flex-end", gap: 2 },
  kind: { marginLeft: MARK_SIZE + SPACING.gap + 2 },
  labels: { flex: 1, marginLeft: 2 },
  outcome: { minWidth: 30, justifyContent: "center" },
  score: { minWidth: 46, textAlign: "right", fontWeight: "800" },
});
