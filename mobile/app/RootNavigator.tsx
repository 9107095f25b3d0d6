import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, Suspense } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import * as screens from "@/app/deferredScreens";
import type { RootStackParams, TabParams } from "@/app/routes";
import { SideRail } from "@/app/SideRail";
import { TabBar } from "@/app/TabBar";
import { PinnedScorebug } from "@/components/pins/PinnedScorebug";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { usePrefetchTabData } from "@/hooks/usePrefetchTabData";
import { DashboardScreen } from "@/screens/DashboardScreen";
import { GameScreen } from "@/screens/GameScreen";
import { MoreScreen } from "@/screens/MoreScreen";

const Stack = createNativeStackNavigator<RootStackParams>();
const Tab = createBottomTabNavigator<TabParams>();

const SCREEN_OPTIONS = { headerShown: false };
/** From iOS 26 a drag to the right anywhere goes back, which would interrupt a pan or a scrub. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

function renderScreenLayout({ children }: { children: ReactNode }) {
  return <Suspense>{children}</Suspense>;
}

function TabNavigator() {
  usePrefetchTabData();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Scores" component={DashboardScreen} />
      <Tab.Screen name="Rankings" component={screens.Rankings} />
      <Tab.Screen name="Standings" component={screens.Standings} />
      <Tab.Screen name="Following" component={screens.Following} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

function RootLayout({ state, children }: { state: NavigationState; children: ReactNode }) {
  const isWideLayout = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const tabsRoute = state.routes.find((route) => route.name === "Tabs");
  const selectedTabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? "Scores";
  return (
    <View style={[styles.root, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isWideLayout && <SideRail selectedTabName={selectedTabName} />}
      <View role="main" style={styles.main}>
        {children}
        <PinnedScorebug />
      </View>
    </View>
  );
}

export function RootNavigator() {
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
      layout={({ state, children }) => <RootLayout state={state}>{children}</RootLayout>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Game" component={GameScreen} />
      <Stack.Screen name="Team" component={screens.Team} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="Player" component={screens.Player} />
      <Stack.Screen name="Search" component={screens.Search} />
      <Stack.Screen name="SignIn" component={screens.SignIn} />
      <Stack.Screen name="TeamPicker" component={screens.TeamPicker} />
      <Stack.Screen name="Settings" component={screens.Settings} />
      <Stack.Screen name="Feedback" component={screens.Feedback} />
      <Stack.Screen name="Privacy" component={screens.Privacy} />
      <Stack.Screen name="Widget" component={screens.Widget} />
      <Stack.Screen name="Claim" component={screens.Claim} />
      <Stack.Screen name="Bracket" component={screens.Bracket} options={EDGE_SWIPE_OPTIONS} />
      <Stack.Screen name="News" component={screens.News} />
      <Stack.Screen name="Article" component={screens.Article} />
      <Stack.Screen name="Admin" component={screens.Admin} />
      <Stack.Screen name="AdminClaims" component={screens.AdminClaims} />
      <Stack.Screen name="AdminNews" component={screens.AdminNews} />
      <Stack.Screen name="AdminArticle" component={screens.AdminArticle} />
      <Stack.Screen name="AdminRecaps" component={screens.AdminRecaps} />
      <Stack.Screen name="AdminRecap" component={screens.AdminRecap} />
      <Stack.Screen name="AdminFeedback" component={screens.AdminFeedback} />
      <Stack.Screen name="AdminPoll" component={screens.AdminPoll} />
      <Stack.Screen name="AdminBracket" component={screens.AdminBracket} />
      <Stack.Screen name="AdminFeeds" component={screens.AdminFeeds} />
      <Stack.Screen name="AdminTeamNames" component={screens.AdminTeamNames} />
      <Stack.Screen name="AdminPlayerMerge" component={screens.AdminPlayerMerge} />
      <Stack.Screen name="AdminUpload" component={screens.AdminUpload} />
      <Stack.Screen name="AdminGames" component={screens.AdminGames} />
      <Stack.Screen name="AdminGame" component={screens.AdminGame} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
