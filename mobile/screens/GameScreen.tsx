import { describeGame, formatMatchup } from "@chalkline/core/games/gameStatus";
import { isAwaitingRecap } from "@chalkline/core/games/polling";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";
import { useMemo } from "react";

import type { GameTab, ScreenProps } from "@/app/routes";
import { GameHeader } from "@/components/game/GameHeader";
import { GameSummary } from "@/components/game/GameSummary";
import { GameTabContent } from "@/components/game/GameTabContent";
import { PinButton } from "@/components/pins/PinButton";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { ShareButton } from "@/components/ui/ShareButton";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import { RADII } from "@/constants/layout";
import { useClock } from "@/hooks/useClock";
import { useGameTeams } from "@/hooks/useGameTeams";
import { useHasPainted } from "@/hooks/useHasPainted";
import { usePolling } from "@/hooks/usePolling";
import { useAppSelector } from "@/hooks/useStore";
import type { QueryState } from "@/slices/api";
import { useGetGameQuery } from "@/slices/games";
import { selectLatestGames } from "@/slices/latestGames";
import { isNotFoundError } from "@/utils/apiError";

const TABS: { value: GameTab; label: string }[] = [
  { value: "box", label: "Box" },
  { value: "plays", label: "Plays" },
  { value: "recap", label: "Recap" },
];

const SKELETON = (
  <Skeleton>
    <SkeletonBlock height={122} radius={RADII.control} />
    <SkeletonBlock height={300} radius={RADII.control} />
  </Skeleton>
);

interface LoadedGameProps extends ScreenProps<"Game"> {
  game: Game;
  query: QueryState<GameDetail>;
}

function LoadedGame({ game, query, navigation, route }: LoadedGameProps) {
  const teams = useGameTeams(game);
  const isSplitLayout = useIsSplitLayout();
  const tabs = TABS.filter(({ value }) => value !== "recap" || game.status === "final");
  const tab = tabs.find(({ value }) => value === route.params.tab)?.value ?? "box";
  const { currentData } = query;
  // `game` comes from the scoreboard while that is newer than the cached detail.
  const detail = useMemo(
    () => currentData && { ...currentData, game: { ...currentData.game, ...game } },
    [currentData, game],
  );
  const hasPainted = useHasPainted();

  return (
    <Screen
      title={formatMatchup(game, teams.away.abbreviation, teams.home.abbreviation)}
      query={query}
      width="wide"
      headerRight={
        <>
          <PinButton game={game} />
          <ShareButton
            text={describeGame(game, teams.away.short, teams.home.short)}
            path={`games/${game.id}`}
          />
        </>
      }
    >
      <SplitLayout
        sidebar={
          <>
            <GameHeader game={game} teams={teams} detail={detail} />
            {isSplitLayout && detail && <GameSummary detail={detail} teams={teams} />}
          </>
        }
      >
        <Segments
          label="Game details"
          options={tabs}
          value={tab}
          onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
        />
        <QueryContent query={{ ...query, currentData: detail }} skeleton={SKELETON}>
          {(loadedDetail) =>
            hasPainted ? <GameTabContent tab={tab} detail={loadedDetail} teams={teams} /> : SKELETON
          }
        </QueryContent>
      </SplitLayout>
    </Screen>
  );
}

export function GameScreen(props: ScreenProps<"Game">) {
  const requestedId = props.route.params.gameId;
  const query = useGetGameQuery(requestedId);
  // The server redirects a merged game's id to the game that was kept.
  const gameId = query.currentData?.game.id ?? requestedId;
  const game = useAppSelector((state) => selectLatestGames(state).get(gameId));
  const isRecapDue = useClock(
    (now) => query.currentData !== undefined && isAwaitingRecap(query.currentData, now),
  );
  usePolling(query, game ? [game] : [], isRecapDue);

  if (game && !isNotFoundError(query.error))
    return <LoadedGame {...props} game={game} query={query} />;
  return (
    <Screen title="Game" width="wide">
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {() => null}
      </QueryContent>
    </Screen>
  );
}
