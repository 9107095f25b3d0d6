import type { Sport } from "@chalkline/core/games/sports";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type GameTab = "box" | "plays" | "recap";

export type TabParams = {
  Scores: { date?: string } | undefined;
  Rankings: { system?: string } | undefined;
  Standings: undefined;
  Following: undefined;
  More: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Game: { gameId: string; tab?: GameTab };
  Team: { teamId: string; season?: number; tab?: string };
  Player: { playerId: string; season?: number; tab?: string };
  Search: undefined;
  SignIn: undefined;
  TeamPicker: undefined;
  Settings: undefined;
  Feedback: undefined;
  Privacy: undefined;
  Widget: undefined;
  Claim: { playerId: string };
  Bracket: { sport?: Sport; season?: number } | undefined;
  News: undefined;
  Article: { articleId: string };
  Admin: undefined;
  AdminClaims: undefined;
  AdminNews: undefined;
  AdminArticle: { articleId?: string } | undefined;
  AdminRecaps: undefined;
  AdminRecap: { gameId: string };
  AdminFeedback: undefined;
  AdminPoll: undefined;
  AdminBracket: undefined;
  AdminFeeds: undefined;
  AdminTeamNames: undefined;
  AdminPlayerMerge: undefined;
  AdminUpload: undefined;
  AdminGames: undefined;
  AdminGame: { gameId: string };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation()`.
    interface RootParamList extends RootStackParams {}
  }
}
