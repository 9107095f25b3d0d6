import type { AxiosInstance } from "axios";
import { Suspense, use } from "react";
import { persistStore } from "redux-persist";

import { AppProviders } from "@/app/AppProviders";
import { linking } from "@/app/linking";
import { RootNavigator } from "@/app/RootNavigator";
import { type AppStore, createAppStore } from "@/app/store";
import { AccountEffects } from "@/components/account/AccountEffects";
import { CrashBoundary } from "@/components/crash/CrashBoundary";
import type { DeviceServices } from "@/services/deviceServices";
import { startAccountServices } from "@/services/startAccountServices";
import { startDeviceServices } from "@/services/startDeviceServices";
import { watchDeviceState } from "@/services/watchDeviceState";

interface AppServices {
  httpClient: AxiosInstance;
  deviceServices: DeviceServices;
}

async function startStore({ httpClient, deviceServices }: AppServices): Promise<AppStore> {
  const store = createAppStore(httpClient);
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  watchDeviceState(store);
  await startAccountServices(store, httpClient);
  startDeviceServices(store, deviceServices);
  return store;
}

/** Builds the root component. `storeReady` resolves once persisted state and the session are loaded. */
export function createApp(services: AppServices) {
  const storeReady = startStore(services);

  function StartedApp() {
    return (
      <AppProviders store={use(storeReady)} linking={linking}>
        <CrashBoundary>
          <RootNavigator />
          <AccountEffects />
        </CrashBoundary>
      </AppProviders>
    );
  }

  function App() {
    return (
      <Suspense>
        <StartedApp />
      </Suspense>
    );
  }

  return { App, storeReady };
}
