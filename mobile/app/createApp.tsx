import Ionicons from "@expo/vector-icons/Ionicons";
import type { AxiosInstance } from "axios";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { persistStore } from "redux-persist";

import { AppProviders } from "@/app/AppProviders";
import { linking } from "@/app/linking";
import { RootNavigator } from "@/app/RootNavigator";
import { type AppStore, createAppStore } from "@/app/store";
import { AccountEffects } from "@/components/account/AccountEffects";
import { CrashBoundary } from "@/components/crash/CrashBoundary";
import { reportError } from "@/services/crashReports";
import type { DeviceServices } from "@/services/deviceServices";
import { startAccountServices } from "@/services/startAccountServices";
import { startDeviceServices } from "@/services/startDeviceServices";
import { watchDeviceState } from "@/services/watchDeviceState";

interface AppServices {
  httpClient: AxiosInstance;
  deviceServices: DeviceServices;
}

function rehydrateStore(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, resolve);
    // Cache writes are throttled, and the system may end a backgrounded app without warning.
    AppState.addEventListener("change", (status) => {
      if (status === "background") void persistor.flush();
    });
  });
}

async function startStore({ httpClient, deviceServices }: AppServices): Promise<AppStore> {
  const store = createAppStore(httpClient);
  await rehydrateStore(store);
  watchDeviceState(store);
  await startAccountServices(store, httpClient);
  startDeviceServices(store, deviceServices);
  return store;
}

/** Icons are blank until their font has loaded. */
async function hideSplashScreen(): Promise<void> {
  await Ionicons.loadFont().catch(reportError);
  SplashScreen.hide();
}

/** Builds the root component. `storeReady` resolves once persisted state and the session are loaded. */
export function createApp(services: AppServices) {
  void SplashScreen.preventAutoHideAsync();
  const storeReady = startStore(services);

  function App() {
    const [store, setStore] = useState<AppStore | null>(null);
    useEffect(() => void storeReady.then(setStore), []);
    useEffect(() => {
      if (store) void hideSplashScreen();
    }, [store]);

    if (!store) return null;
    return (
      <AppProviders store={store} linking={linking}>
        <CrashBoundary>
          <RootNavigator />
          <AccountEffects />
        </CrashBoundary>
      </AppProviders>
    );
  }

  return { App, storeReady };
}
