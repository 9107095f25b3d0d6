import type { ScreenProps } from "@/app/routes";
import { PlayerProfile } from "@/components/player/PlayerProfile";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { ShareButton } from "@/components/ui/ShareButton";
import { usePolling } from "@/hooks/usePolling";
import { useGetPlayerQuery } from "@/slices/players";

export function PlayerScreen({ navigation, route: { params } }: ScreenProps<"Player">) {
  const query = useGetPlayerQuery(params.playerId);
  const { player, seasons: seasonStats = [], gameLog = [] } = query.currentData ?? {};
  const seasons = [...new Set([...seasonStats, ...gameLog].map(({ season }) => season))].sort(
    (first, second) => second - first,
  );
  const selectedSeason = seasons.find((season) => season === params.season) ?? seasons[0];
  usePolling(
    query,
    gameLog.map(({ status }) => ({ status, startTime: null })),
  );

  return (
    <Screen
      title={player?.name ?? "Player"}
      width="wide"
      query={query}
      headerRight={
        player && (
          <>
            {selectedSeason !== undefined && (
              <SeasonPicker
                seasons={seasons}
                value={selectedSeason}
                onSelect={(season) => navigation.setParams({ season })}
              />
            )}
            <ShareButton text={player.name} path={`players/${player.id}`} />
          </>
        )
      }
    >
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(detail) => (
          <PlayerProfile
            key={detail.player.id}
            {...detail}
            season={selectedSeason}
            tab={params.tab}
            onSelectTab={(tab) => navigation.setParams({ tab })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
