import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatGameStatus } from "@chalkline/core/games/gameStatus";
import type { Game } from "@chalkline/core/schemas/games";
import type { HeadToHeadList } from "@chalkline/core/schemas/standings";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { formatResult, getTeamScore } from "@chalkline/core/games/teamScore";
import { View } from "react-native";

import { OutcomePill } from "@/components/stats/OutcomePill";
import { SplitBar } from "@/components/stats/SplitBar";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

function MeetingPill({ game, teamId }: { game: Game; teamId: string }) {
  const result = formatResult(getTeamScore(game, teamId));
  if (result) return <OutcomePill label={result} />;
  return <Pill label={formatGameStatus(game)} accent={game.status === "live" ? "live" : "slate"} />;
}

function getStripeColor(wins: number, losses: number): ColorName {
  if (wins === losses) return "outline";
  return wins > losses ? "win" : "loss";
}

interface HeadToHeadRowProps {
  series: HeadToHeadList["headToHead"][number];
  opponent: Team;
  onOpenTeam: (teamId: string) => void;
  onOpenGame: (gameId: string) => void;
}

export function HeadToHeadRow({ series, opponent, onOpenTeam, onOpenGame }: HeadToHeadRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { teamId, wins, losses, ties, games } = series;
  const hasMet = hasPlayed(series);
  const record = hasMet ? formatRecord(series) : "Not played";
  const stripeColor = colors[hasMet ? getStripeColor(wins, losses) : "border"];

  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <View style={styles.content}>
        <Touchable
          aria-label={`${opponent.short}, ${record}`}
          onPress={() => onOpenTeam(opponent.id)}
          style={styles.target}
        >
          <TeamMark team={opponent} size={28} />
          <Text variant="label" style={styles.name}>
            {opponent.short}
          </Text>
          <Text variant={hasMet ? "section" : "meta"} color={hasMet ? "text" : "secondary"}>
            {record}
          </Text>
        </Touchable>
        {hasMet && (
          <SplitBar
            shares={[
              { value: wins, color: "win" },
              { value: ties, color: "outline" },
              { value: losses, color: "loss" },
            ]}
          />
        )}
        <View style={styles.games}>
          {games.map((game) => (
            <Touchable key={game.id} onPress={() => onOpenGame(game.id)} style={styles.game}>
              <MeetingPill game={game} teamId={teamId} />
              <Text variant="meta" color="secondary">
                {formatMonthDay(game.date)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    overflow: "hidden",
  },
  stripe: { width: 4 },
  content: { flex: 1, paddingHorizontal: SPACING.medium, paddingVertical: 2 },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  name: { flex: 1 },
  games: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.gap },
  game: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    gap: 2,
    paddingTop: 10,
    paddingBottom: SPACING.tight,
  },
}));
