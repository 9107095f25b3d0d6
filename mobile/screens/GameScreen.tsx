import { describeGame, formatMatchup, hasScoreToShow } from "@chalkline/core/games/gameStatus";
import { applyLatestGame } from "@chalkline/core/games/latestDetail";
import { isAwaitingRecap } from "@chalkline/core/games/polling";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game } from "@chalkline/core/schemas/games";
import { useMemo } from "react";

import type { GameTab, ScreenProps } from "@/app/routes";
import { WinProbabilityCard } from "@/components/game/chart/WinProbabilityCard";
import { CompactScore } from "@/components/game/CompactScore";
import { GameHeader } from "@/components/game/GameHeader";
import { GameTabContent } from "@/components/game/GameTabContent";
import { LineScoreTable } from "@/components/game/LineScoreTable";
import { SplitGameLayout } from "@/components/game/SplitGameLayout";
import { StackedGameLayout } from "@/components/game/StackedGameLayout";
import { useIsSplitGame } from "@/components/game/useIsSplitGame";
import { useScoreVisibility } from "@/components/game/useScoreVisibility";
import { PinButton } from "@/components/pins/PinButton";
import { GamePreview } from "@/components/preview/GamePreview";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";
import { ShareButton } from "@/components/ui/ShareButton";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADII } from "@/constants/layout";
import { useClock } from "@/hooks/useClock";
import { useGameLongPoll } from "@/hooks/useGameLongPoll";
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

/** The tab that a wide window shows beside `tab`, if it has anything to show. */
function findCompanionTab(tab: GameTab, detail: GameDetail | undefined): GameTab | null {
  if (tab === "box") return detail?.plays.length ? "plays" : null;
  return detail?.box.length ? "box" : null;
}

function LoadedGame({ game, query, navigation, route }: LoadedGameProps) {
  const teams = useGameTeams(game);
  const isSplitLayout = useIsSplitGame(game);
  const { isScoreHidden, handleScoreboardLayout, handleScroll } = useScoreVisibility();
  const tabOptions = TABS.filter(({ value }) => value !== "recap" || game.status === "final");
  const tab = tabOptions.find(({ value }) => value === route.params.tab)?.value ?? "box";
  const { currentData } = query;
  const detail = useMemo(
    () => currentData && applyLatestGame(currentData, game),
    [currentData, game],
  );
  const companionTab = findCompanionTab(tab, detail);
  const hasPainted = useHasPainted();

  const renderTab = (shownTab: GameTab) => (
    <QueryContent query={{ ...query, currentData: detail }} skeleton={SKELETON}>
      {(loadedDetail) =>
        hasPainted ? (
          <GameTabContent tab={shownTab} detail={loadedDetail} teams={teams} />
        ) : (
          SKELETON
        )
      }
    </QueryContent>
  );

  const layoutProps = {
    overview: (
      <>
        <GameHeader
          game={game}
          teams={teams}
          detail={detail}
          onScoreboardLayout={handleScoreboardLayout}
        />
        {game.status === "scheduled" && <GamePreview game={game} />}
        {detail && <WinProbabilityCard detail={detail} teams={teams} />}
        {isSplitLayout && detail?.game.lineScore && (
          <LineScoreTable game={game} lineScore={detail.game.lineScore} teams={teams} />
        )}
      </>
    ),
    tabs: (
      <Segments
        label="Game details"
        options={tabOptions}
        value={tab}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
    ),
    tab,
    content: renderTab(tab),
    onRefresh: query.refetch,
  };
  const hasCompactScore = isScoreHidden && !isSplitLayout && hasScoreToShow(game);

  return (
    <Screen
      title={formatMatchup(game, teams.away.abbreviation, teams.home.abbreviation)}
      query={query}
      width="full"
      isScrollable={false}
      headerCenter={hasCompactScore ? <CompactScore game={game} teams={teams} /> : undefined}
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
      {isSplitLayout ? (
        <SplitGameLayout {...layoutProps} companion={companionTab && renderTab(companionTab)} />
      ) : (
        <StackedGameLayout {...layoutProps} onScroll={handleScroll} />
      )}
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
  useGameLongPoll(requestedId, query.currentData?.game);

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
