import type { ScreenProps } from "@/app/routes";
import { PlayerProfile } from "@/components/player/PlayerProfile";
import { usePlayerSeason } from "@/components/player/usePlayerSeason";
import { ProfileSkeleton } from "@/components/stats/ProfileSkeleton";
import { SeasonPicker } from "@/components/stats/SeasonPicker";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { ShareButton } from "@/components/ui/ShareButton";

export function PlayerScreen({ navigation, route: { params } }: ScreenProps<"Player">) {
  const playerSeason = usePlayerSeason(params.playerId, params.season);
  const { query, player, seasons, season: selectedSeason } = playerSeason;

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
            detail={detail}
            playerSeason={playerSeason}
            tab={params.tab}
            onSelectTab={(tab) => navigation.setParams({ tab })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
