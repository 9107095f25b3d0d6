import { isInningBreak } from "@chalkline/core/games/gameStatus";
import { findLastPlay } from "@chalkline/core/plays/groupPlays";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";

import { HeaderSection } from "@/components/game/HeaderSection";
import { AtBatPitches } from "@/components/game/live/AtBatPitches";
import { DueUp } from "@/components/game/live/DueUp";
import { Matchup } from "@/components/game/live/Matchup";
import { Situation } from "@/components/game/live/Situation";
import { formatHalfInning, formatPlayScore } from "@/components/game/plays/playLabels";
import { PlayRow } from "@/components/game/plays/PlayRow";
import type { GameTeams } from "@/hooks/useGameTeams";
import { joinDetails } from "@/utils/joinDetails";

interface LiveViewProps {
  game: Game;
  teams: GameTeams;
  detail: GameDetail | undefined;
}

/** The half inning in progress. Each part is left out where no source reports it. */
export function LiveView({ game, teams, detail }: LiveViewProps) {
  const live = detail?.live;
  const lastPlay = detail && findLastPlay(detail.plays);
  const isFromEarlierHalf = lastPlay?.inning !== game.inning || lastPlay.half !== game.half;
  return (
    <>
      {!isInningBreak(game) && !live?.isInningBreak && (
        <>
          <Situation game={game} runners={live?.runners} />
          <AtBatPitches game={game} sequence={live?.pitchSequence ?? null} />
        </>
      )}
      {live && <Matchup detail={detail} live={live} />}
      {live && <DueUp box={detail.box} live={live} />}
      {lastPlay && (
        <HeaderSection>
          <PlayRow
            play={lastPlay}
            caption={joinDetails("Last play", isFromEarlierHalf && formatHalfInning(lastPlay))}
            scoreLabel={formatPlayScore(lastPlay, teams)}
          />
        </HeaderSection>
      )}
    </>
  );
}
