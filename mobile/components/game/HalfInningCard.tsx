import { formatOrdinal } from "@chalkline/core/format/innings";
import type { HalfInning, ScoredPlay } from "@chalkline/core/plays/groupPlays";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import type { GameTeams } from "@/hooks/useGameTeams";
import { createThemedStyles } from "@/hooks/useTheme";

function PlayRow({ play, teams }: { play: ScoredPlay; teams: GameTeams }) {
  const styles = useStyles();
  const { text, runsScored, awayRuns, homeRuns } = play;
  if (runsScored === 0)
    return (
      <View style={styles.play}>
        <Text style={styles.text}>{text}</Text>
      </View>
    );
  return (
    <View style={[styles.play, styles.scoringPlay]}>
      <View style={styles.row}>
        <Icon name="baseball" size={14} style={styles.runs} />
        <Text variant="caption" style={[styles.runs, styles.fill]}>
          {runsScored === 1 ? "1 run" : `${runsScored} runs`}
        </Text>
        {awayRuns !== null && homeRuns !== null && (
          <Text variant="smallLabel">{`${teams.away.abbreviation} ${awayRuns}, ${teams.home.abbreviation} ${homeRuns}`}</Text>
        )}
      </View>
      <Text variant="label" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function HalfInningCard({
  halfInning,
  teams,
}: {
  halfInning: HalfInning;
  teams: GameTeams;
}) {
  const styles = useStyles();
  const { inning, half, plays } = halfInning;
  const battingTeam = half === "top" ? teams.away : teams.home;
  return (
    <Card isFlush>
      <View style={[styles.row, styles.heading]}>
        <TeamMark team={battingTeam} size={28} />
        <Text
          role="heading"
          variant="cardTitle"
          style={styles.fill}
        >{`${half === "top" ? "Top" : "Bottom"} of the ${formatOrdinal(inning)}`}</Text>
        <Text variant="meta" color="secondary">
          {battingTeam.abbreviation} batting
        </Text>
      </View>
      {plays.map((play) => (
        <PlayRow key={play.id} play={play} teams={teams} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
  fill: { flex: 1 },
  heading: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  play: {
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  scoringPlay: { backgroundColor: accents.green.tint },
  runs: { color: accents.green.color },
  text: { fontSize: 14, lineHeight: 20 },
}));
