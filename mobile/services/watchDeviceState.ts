import NetInfo from "@react-native-community/netinfo";
import { setupListeners } from "@reduxjs/toolkit/query";
import { AccessibilityInfo, AppState } from "react-native";

import type { AppStore } from "@/app/store";
import { deviceStateChanged } from "@/slices/device";

/** Mirrors connectivity, foreground state and the reduced-motion setting into `store`. */
export function watchDeviceState(store: AppStore): void {
  // NetInfo's reachability probe calls a third party. Failed API calls give the same information.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  setupListeners(store.dispatch, (dispatch, { onFocus, onFocusLost, onOnline, onOffline }) => {
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      const isOnline = isConnected !== false;
      if (isOnline === store.getState().device.isOnline) return;
      dispatch(deviceStateChanged({ isOnline }));
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const appStateSubscription = AppState.addEventListener("change", (status) => {
      const isForeground = status !== "background";
      if (isForeground === store.getState().device.isForeground) return;
      dispatch(deviceStateChanged({ isForeground }));
      dispatch(isForeground ? onFocus() : onFocusLost());
      // iOS reports no network change that happened while the app was in the background.
      if (isForeground) void NetInfo.refresh();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
  store.dispatch(deviceStateChanged({ isForeground: AppState.currentState !== "background" }));

  const setReducedMotion = (prefersReducedMotion: boolean) =>
    store.dispatch(deviceStateChanged({ prefersReducedMotion }));
  void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
  AccessibilityInfo.addEventListener("reduceMotionChanged", setReducedMotion);
}
