import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import { formatResult, getTeamScore } from "@chalkline/core/games/teamScore";
import type { Game } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { OutcomePill } from "@/components/stats/OutcomePill";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useLatestGames } from "@/hooks/useLatestGame";

function MeetingPill({ game, teamId }: { game: Game; teamId: string }) {
  const result = formatResult(getTeamScore(game, teamId));
  if (result) return <OutcomePill label={result} />;
  return <Pill label={formatGameStatus(game)} accent={game.status === "live" ? "live" : "slate"} />;
}

interface MeetingListProps {
  games: Game[];
  teamId: string;
  onLeave: () => void;
}

/** A wrapping row of `games`, each as its result for the team `teamId` above its date. */
export function MeetingList({ games, teamId, onLeave }: MeetingListProps) {
  const latestGames = useLatestGames(games);
  return (
    <View style={styles.games}>
      {latestGames.map((game) => (
        <Touchable
          key={game.id}
          link={buildLink("Game", { gameId: game.id })}
          onPress={onLeave}
          style={styles.game}
        >
          <MeetingPill game={game} teamId={teamId} />
          <Text variant="meta" color="secondary">
            {formatMonthDay(game.date)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  games: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gap },
  game: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.tight,
  },
});
