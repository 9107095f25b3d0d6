import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { createHttpClient } from "@/services/httpClient";
import { registerBackgroundTasks } from "@/services/registerBackgroundTasks";

import { localDeviceServices } from "./deviceServices";
import { SampleDataFrame } from "./SampleDataFrame";

const { App, storeReady } = createApp({
  httpClient: createHttpClient(),
  deviceServices: localDeviceServices,
});

function DevApp() {
  return (
    <SampleDataFrame storeReady={storeReady}>
      <App />
    </SampleDataFrame>
  );
}

registerBackgroundTasks(storeReady);
registerRootComponent(DevApp);
