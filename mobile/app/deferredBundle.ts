// On the web, everything that only this module imports is a second download. There is one such
// module because Metro moves code that two lazy chunks share into the first download.
export { GestureHandlerRootView } from "react-native-gesture-handler";

export { ConferenceSheet } from "@/components/ui/ConferenceSheet";
export { DateSheet } from "@/components/ui/DateSheet";
export { AdminScreen } from "@/screens/admin/AdminScreen";
export { AdminArticleScreen } from "@/screens/admin/AdminArticleScreen";
export { AdminBracketScreen } from "@/screens/admin/AdminBracketScreen";
export { AdminClaimsScreen } from "@/screens/admin/AdminClaimsScreen";
export { AdminFeedbackScreen } from "@/screens/admin/AdminFeedbackScreen";
export { AdminFeedsScreen } from "@/screens/admin/AdminFeedsScreen";
export { AdminGameScreen } from "@/screens/admin/AdminGameScreen";
export { AdminGamesScreen } from "@/screens/admin/AdminGamesScreen";
export { AdminNewsScreen } from "@/screens/admin/AdminNewsScreen";
export { AdminPlayerMergeScreen } from "@/screens/admin/AdminPlayerMergeScreen";
export { AdminPollScreen } from "@/screens/admin/AdminPollScreen";
export { AdminRecapScreen } from "@/screens/admin/AdminRecapScreen";
export { AdminRecapsScreen } from "@/screens/admin/AdminRecapsScreen";
export { AdminTeamNamesScreen } from "@/screens/admin/AdminTeamNamesScreen";
export { AdminUploadScreen } from "@/screens/admin/AdminUploadScreen";
export { ArticleScreen } from "@/screens/ArticleScreen";
export { BracketScreen } from "@/screens/BracketScreen";
export { ClaimScreen } from "@/screens/account/ClaimScreen";
export { FeedbackScreen } from "@/screens/account/FeedbackScreen";
export { FollowingScreen } from "@/screens/FollowingScreen";
export { NewsScreen } from "@/screens/NewsScreen";
export { PlayerScreen } from "@/screens/PlayerScreen";
export { PrivacyScreen } from "@/screens/account/PrivacyScreen";
export { RankingsScreen } from "@/screens/RankingsScreen";
export { SearchScreen } from "@/screens/SearchScreen";
export { SettingsScreen } from "@/screens/account/SettingsScreen";
export { SignInScreen } from "@/screens/account/SignInScreen";
export { StandingsScreen } from "@/screens/StandingsScreen";
export { TeamScreen } from "@/screens/TeamScreen";
export { TeamPickerScreen } from "@/screens/TeamPickerScreen";
export { WidgetScreen } from "@/screens/WidgetScreen";
