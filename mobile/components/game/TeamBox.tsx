import { listBattingNotes } from "@chalkline/core/stats/boxScore";
import type { BattingLine, GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Team } from "@chalkline/core/schemas/teams";
import { Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { FollowStar } from "@/components/follows/FollowStar";
import { BoxTable } from "@/components/game/BoxTable";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

function BatterName({ playerId, label }: { playerId: string | null; label: string }) {
  return (
    <Text variant="small">
      {playerId === null ? (
        label
      ) : (
        <TextLink link={buildLink("Player", { playerId })}>{label}</TextLink>
      )}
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
  getLineAction: (playerId: string, lineType: "bat" | "pitch") => PressProps;
}

/** One team's batting and pitching `lines`. */
export function TeamBox({ team, lines, earnedRunsAllowed, getLineAction }: TeamBoxProps) {
  const battingLines = lines.filter((line) => line.type === "bat");
  return (
    <View style={styles.box}>
      <View style={styles.heading}>
        <Touchable link={buildLink("Team", { teamId: team.id })} style={styles.team}>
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
        getPlayerAction={(playerId) => getLineAction(playerId, "bat")}
      />
      <BattingNotes lines={battingLines} />
      <BoxTable
        title="Pitching"
        lines={lines.filter((line) => line.type === "pitch")}
        teamStats={earnedRunsAllowed === undefined ? undefined : { ER: earnedRunsAllowed }}
        getPlayerAction={(playerId) => getLineAction(playerId, "pitch")}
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
