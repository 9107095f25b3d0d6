import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getScreenComponent } from "@/app/getScreenComponent";
import { STACK_SCREENS, TAB_SCREENS } from "@/app/screenRegistry";
import { SideRail } from "@/app/SideRail";
import { TabBar } from "@/app/TabBar";
import { PinnedScorebug } from "@/components/pins/PinnedScorebug";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { usePrefetchTabData } from "@/hooks/usePrefetchTabData";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator() {
  usePrefetchTabData();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, { file }]) => (
        <Tab.Screen key={name} name={name} getComponent={() => getScreenComponent(file)} />
      ))}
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
      layout={({ state, children }) => <RootLayout state={state}>{children}</RootLayout>}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(STACK_SCREENS).map(([name, { file, options }]) => (
        <Stack.Screen
          key={name}
          name={name}
          options={options}
          getComponent={() => getScreenComponent(file)}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, flexDirection: "row" },
  main: { flex: 1 },
});
