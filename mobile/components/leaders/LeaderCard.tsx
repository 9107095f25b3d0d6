import type { Sport } from "@chalkline/core/games/sports";
import { getLeaderLabel } from "@chalkline/core/leaders/leaderStats";
import type { Leader, LeaderBoard } from "@chalkline/core/schemas/leaders";
import { Fragment } from "react";
import { StyleSheet } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { LeaderBanner } from "@/components/leaders/LeaderBanner";
import { LeaderRow } from "@/components/leaders/LeaderRow";
import { getLeaderKey, getLeaderStatName } from "@/components/leaders/leaderText";
import { buildLeaderLink } from "@/components/leaders/buildLeaderLink";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { findConferenceName } from "@/utils/conferenceName";

interface LeaderCardProps {
  board: LeaderBoard;
  sport: Sport;
  season: number;
  tableLink: ScreenLink;
}

/** One stat's leader, large, above the next four. */
export function LeaderCard({ board, sport, season, tableLink }: LeaderCardProps) {
  const { getTeam, conferences } = useTeams(sport, season);
  const { stat, leaders, moreTiedCount } = board;
  const statName = getLeaderStatName(stat, sport);

  function renderLeader(leader: Leader, index: number) {
    const Entry = index === 0 ? LeaderBanner : LeaderRow;
    const team = getTeam(leader.teamId);
    return (
      <Fragment key={getLeaderKey(leader)}>
        {index > 1 && <Divider />}
        <Entry
          board={board}
          leader={leader}
          team={team}
          details={leader.playerId === null ? findConferenceName(team, conferences) : team.name}
          link={buildLeaderLink(leader, stat, season)}
        />
      </Fragment>
    );
  }

  return (
    <Card isFlush role="group" aria-label={statName} style={styles.card}>
      <Touchable aria-label={`${statName}, full table`} link={tableLink} style={styles.header}>
        <Text variant="cardTitle" style={styles.title}>
          {statName}
        </Text>
        <Text variant="smallLabel" color="primary">
          {getLeaderLabel(stat, sport)}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary" />
      </Touchable>
      {leaders.map(renderLeader)}
      {moreTiedCount > 0 && (
        <Text variant="meta" color="secondary" style={styles.ties}>
          and {moreTiedCount} more tied
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADII.group },
  header: { flexDirection: "row", alignItems: "center", gap: 2, padding: SPACING.medium },
  title: { flex: 1 },
  ties: { textAlign: "right", paddingHorizontal: SPACING.medium, paddingBottom: SPACING.gap },
});
