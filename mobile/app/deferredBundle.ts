// On the web, everything that only this module imports is a second download. There is one such
// module because Metro moves code that two lazy chunks share into the first download.
export { GestureHandlerRootView } from "react-native-gesture-handler";

export { ConferenceSheet } from "@/components/ui/ConferenceSheet";
export { DateSheet } from "@/components/ui/DateSheet";
export { AdminScreen } from "@/screens/AdminScreen";
export { AdminArticleScreen } from "@/screens/AdminArticleScreen";
export { AdminBracketScreen } from "@/screens/AdminBracketScreen";
export { AdminClaimsScreen } from "@/screens/AdminClaimsScreen";
export { AdminFeedbackScreen } from "@/screens/AdminFeedbackScreen";
export { AdminFeedsScreen } from "@/screens/AdminFeedsScreen";
export { AdminGameScreen } from "@/screens/AdminGameScreen";
export { AdminGamesScreen } from "@/screens/AdminGamesScreen";
export { AdminNewsScreen } from "@/screens/AdminNewsScreen";
export { AdminPlayerMergeScreen } from "@/screens/AdminPlayerMergeScreen";
export { AdminPollScreen } from "@/screens/AdminPollScreen";
export { AdminRecapScreen } from "@/screens/AdminRecapScreen";
export { AdminRecapsScreen } from "@/screens/AdminRecapsScreen";
export { AdminTeamNamesScreen } from "@/screens/AdminTeamNamesScreen";
export { AdminUploadScreen } from "@/screens/AdminUploadScreen";
export { ArticleScreen } from "@/screens/ArticleScreen";
export { BracketScreen } from "@/screens/BracketScreen";
export { ClaimScreen } from "@/screens/ClaimScreen";
export { FeedbackScreen } from "@/screens/FeedbackScreen";
export { FollowingScreen } from "@/screens/FollowingScreen";
export { NewsScreen } from "@/screens/NewsScreen";
export { PlayerScreen } from "@/screens/PlayerScreen";
export { PrivacyScreen } from "@/screens/PrivacyScreen";
export { RankingsScreen } from "@/screens/RankingsScreen";
export { SearchScreen } from "@/screens/SearchScreen";
export { SettingsScreen } from "@/screens/SettingsScreen";
export { SignInScreen } from "@/screens/SignInScreen";
export { StandingsScreen } from "@/screens/StandingsScreen";
export { TeamScreen } from "@/screens/TeamScreen";
export { TeamPickerScreen } from "@/screens/TeamPickerScreen";
export { WidgetScreen } from "@/screens/WidgetScreen";
