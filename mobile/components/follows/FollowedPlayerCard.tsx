import type { FollowedPlayer, PlayerGame } from "@chalkline/core/schemas/follows";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { formatBattingLine, formatPitchingLine } from "@chalkline/core/stats/lineText";

import { buildLink } from "@/app/screenLink";
import { FOLLOW_MARK_SIZE, FollowCard } from "@/components/follows/FollowCard";
import { FollowedGame } from "@/components/follows/FollowedGame";
import { IconTile } from "@/components/ui/IconTile";
import { TeamMark } from "@/components/ui/TeamMark";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

const DECISION_LABELS = { W: "Win", L: "Loss", S: "Save" };

function listPlayerLines({ batting, pitching, decision }: PlayerGame): string[] {
  return [
    joinDetails(decision && DECISION_LABELS[decision], pitching && formatPitchingLine(pitching)),
    batting ? formatBattingLine(batting) : "",
  ].filter((line) => line !== "");
}

interface FollowedPlayerCardProps {
  playerId: string;
  player: FollowedPlayer;
  todayGames: PlayerGame[];
}

export function FollowedPlayerCard({ playerId, player, todayGames }: FollowedPlayerCardProps) {
  const { getTeam } = useTeams(getTeamSport(player.teamId ?? ""));
  const team = player.teamId === null ? null : getTeam(player.teamId);
  return (
    <FollowCard
      target={{ targetType: "player", targetId: playerId, name: player.name }}
      mark={
        team ? (
          <TeamMark team={team} size={FOLLOW_MARK_SIZE} />
        ) : (
          <IconTile icon="person" accent="slate" size={FOLLOW_MARK_SIZE} />
        )
      }
      badge={player.verified && <VerifiedCheck />}
      details={joinDetails(
        team && `${team.short} ${SPORT_LABELS[team.sport].toLowerCase()}`,
        player.number && `#${player.number}`,
        player.position,
      )}
      link={buildLink("Player", { playerId })}
    >
      {todayGames.map((playerGame) => (
        <FollowedGame
          key={playerGame.game.id}
          game={playerGame.game}
          teamId={playerGame.teamId}
          getTeam={getTeam}
          playerLines={listPlayerLines(playerGame)}
        />
      ))}
    </FollowCard>
  );
}
