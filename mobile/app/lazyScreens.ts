import { lazy } from "react";

export const Rankings = lazy(async () => ({
  default: (await import("@/screens/RankingsScreen")).RankingsScreen,
}));
export const Standings = lazy(async () => ({
  default: (await import("@/screens/StandingsScreen")).StandingsScreen,
}));
export const Following = lazy(async () => ({
  default: (await import("@/screens/FollowingScreen")).FollowingScreen,
}));
export const Team = lazy(async () => ({
  default: (await import("@/screens/TeamScreen")).TeamScreen,
}));
export const Player = lazy(async () => ({
  default: (await import("@/screens/PlayerScreen")).PlayerScreen,
}));
export const Search = lazy(async () => ({
  default: (await import("@/screens/SearchScreen")).SearchScreen,
}));
export const SignIn = lazy(async () => ({
  default: (await import("@/screens/SignInScreen")).SignInScreen,
}));
export const TeamPicker = lazy(async () => ({
  default: (await import("@/screens/TeamPickerScreen")).TeamPickerScreen,
}));
export const Settings = lazy(async () => ({
  default: (await import("@/screens/SettingsScreen")).SettingsScreen,
}));
export const Feedback = lazy(async () => ({
  default: (await import("@/screens/FeedbackScreen")).FeedbackScreen,
}));
export const Privacy = lazy(async () => ({
  default: (await import("@/screens/PrivacyScreen")).PrivacyScreen,
}));
export const Widget = lazy(async () => ({
  default: (await import("@/screens/WidgetScreen")).WidgetScreen,
}));
export const Claim = lazy(async () => ({
  default: (await import("@/screens/ClaimScreen")).ClaimScreen,
}));
export const Bracket = lazy(async () => ({
  default: (await import("@/screens/BracketScreen")).BracketScreen,
}));
export const News = lazy(async () => ({
  default: (await import("@/screens/NewsScreen")).NewsScreen,
}));
export const Article = lazy(async () => ({
  default: (await import("@/screens/ArticleScreen")).ArticleScreen,
}));
export const Admin = lazy(async () => ({
  default: (await import("@/screens/AdminScreen")).AdminScreen,
}));
export const AdminClaims = lazy(async () => ({
  default: (await import("@/screens/AdminClaimsScreen")).AdminClaimsScreen,
}));
export const AdminNews = lazy(async () => ({
  default: (await import("@/screens/AdminNewsScreen")).AdminNewsScreen,
}));
export const AdminArticle = lazy(async () => ({
  default: (await import("@/screens/AdminArticleScreen")).AdminArticleScreen,
}));
export const AdminRecaps = lazy(async () => ({
  default: (await import("@/screens/AdminRecapsScreen")).AdminRecapsScreen,
}));
export const AdminRecap = lazy(async () => ({
  default: (await import("@/screens/AdminRecapScreen")).AdminRecapScreen,
}));
export const AdminFeedback = lazy(async () => ({
  default: (await import("@/screens/AdminFeedbackScreen")).AdminFeedbackScreen,
}));
export const AdminPoll = lazy(async () => ({
  default: (await import("@/screens/AdminPollScreen")).AdminPollScreen,
}));
export const AdminBracket = lazy(async () => ({
  default: (await import("@/screens/AdminBracketScreen")).AdminBracketScreen,
}));
export const AdminFeeds = lazy(async () => ({
  default: (await import("@/screens/AdminFeedsScreen")).AdminFeedsScreen,
}));
export const AdminTeamNames = lazy(async () => ({
  default: (await import("@/screens/AdminTeamNamesScreen")).AdminTeamNamesScreen,
}));
export const AdminPlayerMerge = lazy(async () => ({
  default: (await import("@/screens/AdminPlayerMergeScreen")).AdminPlayerMergeScreen,
}));
export const AdminUpload = lazy(async () => ({
  default: (await import("@/screens/AdminUploadScreen")).AdminUploadScreen,
}));
export const AdminGames = lazy(async () => ({
  default: (await import("@/screens/AdminGamesScreen")).AdminGamesScreen,
}));
export const AdminGame = lazy(async () => ({
  default: (await import("@/screens/AdminGameScreen")).AdminGameScreen,
}));
