import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { TeamDetail } from "@chalkline/core/schemas/teams";
import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatRank, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { StyleSheet } from "react-native";

import { CalendarButton } from "@/components/calendar/CalendarButton";
import { FollowButton } from "@/components/follows/FollowButton";
import { ProfileHeader } from "@/components/stats/ProfileHeader";
import type { Stat } from "@/components/stats/StatFigure";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { findConferenceName } from "@/utils/conferenceName";
import { joinDetails } from "@/utils/joinDetails";

function listStats({ team, standing }: TeamDetail): Stat[] {
  const record = formatRecord(team.record);
  if (!team.divisionOne) return [{ label: "Against Division I", value: record }];
  return [
    { label: "Record", value: record },
    team.conferenceId === null
      ? { label: "Streak", value: standing.streak || MISSING_FIGURE }
      : { label: "Conf", value: formatRecord(getConferenceRecord(standing)) },
    { label: "Poll", value: formatRank(team.pollRank) },
    { label: "Power", value: formatRank(team.powerRank) },
  ];
}

export function TeamHeader({ detail }: { detail: TeamDetail }) {
  const { team, season } = detail;
  const { conferences } = useTeams(team.sport, season);
  return (
    <ProfileHeader
      team={team}
      name={team.name}
      caption={`${season} ${SPORT_LABELS[team.sport]}`}
      details={
        team.divisionOne
          ? joinDetails(team.nickname, findConferenceName(team, conferences))
          : "Outside Division I"
      }
      stats={listStats(detail)}
    >
      <FollowButton targetType="team" targetId={team.id} name={team.short} style={styles.button} />
      <CalendarButton team={team} style={styles.button} />
    </ProfileHeader>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.medium } });
