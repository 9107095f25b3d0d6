import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import { getOutcome } from "@chalkline/core/games/results";
import {
  formatSeriesScore,
  getSeriesScore,
  type SeriesGroup,
} from "@chalkline/core/games/seriesGroups";
import { getOpponentId, getSite } from "@chalkline/core/rankings/sites";
import { StyleSheet, View } from "react-native";

import { GameKind } from "@/components/team/GameKind";
import { OpponentName } from "@/components/team/OpponentName";
import { SeriesGames } from "@/components/team/SeriesGames";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import type { GetTeam } from "@/hooks/useTeams";

const OUTCOME_ACCENTS = { W: "green", L: "red", T: "slate" } as const;

interface SeriesRowProps {
  games: SeriesGroup;
  /** The team from whose side the series is told. */
  teamId: string;
  getTeam: GetTeam;
  /** For a list that is not on the page of `teamId`. */
  namesBothTeams?: boolean;
}

export function SeriesRow({ games, teamId, getTeam, namesBothTeams }: SeriesRowProps) {
  const today = useToday();
  const [opener] = games;
  const opponent = getTeamAtGame(opener, getTeam(getOpponentId(opener, teamId)));
  const team = getTeamAtGame(opener, getTeam(teamId));
  const score = getSeriesScore(games, teamId, today);
  return (
    <View style={styles.series}>
      <View style={styles.heading}>
        <TeamMark team={namesBothTeams ? team : opponent} />
        <View style={styles.labels}>
          {namesBothTeams && (
            <Text variant="cardTitle">
              {team.pollRank !== null && (
                <Text variant="small" color="secondary">{`#${team.pollRank} `}</Text>
              )}
              {team.name}
            </Text>
          )}
          <OpponentName
            name={opponent.name}
            site={getSite(opener, teamId)}
            pollRank={opponent.pollRank}
          />
          {!namesBothTeams && <GameKind game={opener} />}
        </View>
        {score && (
          <Pill
            label={formatSeriesScore(score)}
            accent={score.isOver ? OUTCOME_ACCENTS[getOutcome(score.wins, score.losses)] : "slate"}
          />
        )}
      </View>
      <SeriesGames
        games={games}
        teamId={teamId}
        label={`${team.short} against ${opponent.short}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  series: { gap: SPACING.gap, padding: SPACING.medium },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  labels: { flex: 1 },
});
