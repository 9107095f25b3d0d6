import { buildLink } from "@/app/screenLink";
import { FollowList } from "@/components/follows/FollowList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppSelector } from "@/hooks/useStore";
import { useGetFollowedGamesQuery } from "@/slices/followedGames";
import { selectFollows } from "@/slices/follows";

export function FollowingScreen() {
  const isGuest = useCurrentUser() === null;
  const follows = useAppSelector(selectFollows);
  const gamesQuery = useGetFollowedGamesQuery(undefined, { skip: isGuest });
  const teamPickerLink = buildLink("TeamPicker");

  if (isGuest) {
    return (
      <Screen title="Following" isTab>
        <EmptyState
          icon="star-outline"
          accent="green"
          title="Build your scoreboard"
          message="Sign in to follow teams and players, on your phone and on the web."
          action={{ label: "Sign in", link: buildLink("SignIn") }}
        />
      </Screen>
    );
  }

  if (follows.length === 0) {
    // Until the server has responded, an empty list may only mean that nothing has synced yet.
    return (
      <Screen title="Following" isTab query={gamesQuery}>
        <QueryContent query={gamesQuery}>
          {() => (
            <EmptyState
              icon="star-outline"
              accent="green"
              title="You’re not following anyone"
              message="Star a team to put its games first. Players have a Follow button on their page."
              action={{ label: "Follow teams", link: teamPickerLink }}
            />
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <Screen
      title="Following"
      isTab
      isScrollable={false}
      query={gamesQuery}
      headerRight={<Button label="Add teams" icon="add" variant="text" link={teamPickerLink} />}
    >
      <FollowList follows={follows} gamesQuery={gamesQuery} />
    </Screen>
  );
}
