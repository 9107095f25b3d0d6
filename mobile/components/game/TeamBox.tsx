import { listBattingNotes } from "@chalkline/core/stats/boxScore";
import type { BattingLine, GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Team } from "@chalkline/core/schemas/teams";
import { useNavigation } from "@react-navigation/native";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { FollowStar } from "@/components/follows/FollowStar";
import { BoxTable } from "@/components/game/BoxTable";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

function BatterName({ playerId, label }: { playerId: string | null; label: string }) {
  const navigation = useNavigation();
  if (playerId === null) return <Text variant="small">{label}</Text>;
  return (
    <Text
      role="link"
      variant="small"
      color="primary"
      onPress={() => navigation.navigate("Player", { playerId })}
    >
      {label}
    </Text>
  );
}

function BattingNotes({ lines }: { lines: readonly BattingLine[] }) {
  const notes = listBattingNotes(lines);
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ statistic, batters }) => (
        <Text key={statistic} variant="smallLabel">
          {statistic}
          {batters.map(({ playerId, name, count }, index) => (
            <Fragment key={playerId ?? name}>
              {index === 0 ? ": " : ", "}
              <BatterName playerId={playerId} label={count > 1 ? `${name} ${count}` : name} />
            </Fragment>
          ))}
        </Text>
      ))}
    </View>
  );
}

interface TeamBoxProps {
  team: Team;
  lines: GameDetail["box"];
  /** Set where the team's earned runs are fewer than the sum of its pitchers'. */
  earnedRunsAllowed: number | undefined;
  onPressLine: (playerId: string, lineType: "bat" | "pitch") => void;
}

/** One team's batting and pitching `lines`. */
export function TeamBox({ team, lines, earnedRunsAllowed, onPressLine }: TeamBoxProps) {
  const navigation = useNavigation();
  const battingLines = lines.filter((line) => line.type === "bat");
  return (
    <View style={styles.box}>
      <View style={styles.heading}>
        <Touchable
          onPress={() => navigation.navigate("Team", { teamId: team.id })}
          style={styles.team}
        >
          <TeamMark team={team} size={30} />
          <Text variant="section" style={styles.name}>
            {team.short}
          </Text>
        </Touchable>
        <FollowStar targetType="team" targetId={team.id} name={team.short} />
      </View>
      <BoxTable
        title="Batting"
        lines={battingLines}
        onPressPlayer={(playerId) => onPressLine(playerId, "bat")}
      />
      <BattingNotes lines={battingLines} />
      <BoxTable
        title="Pitching"
        lines={lines.filter((line) => line.type === "pitch")}
        teamStats={earnedRunsAllowed === undefined ? undefined : { ER: earnedRunsAllowed }}
        onPressPlayer={(playerId) => onPressLine(playerId, "pitch")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.gap },
  heading: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  team: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  name: { flexShrink: 1 },
  notes: { gap: SPACING.tight, paddingHorizontal: SPACING.tight, paddingBottom: SPACING.tight },
});
