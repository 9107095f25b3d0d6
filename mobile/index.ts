import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { deviceServices } from "@/services/deviceServices";
import { createHttpClient } from "@/services/httpClient";
import { registerBackgroundTasks } from "@/services/registerBackgroundTasks";
import { startReleaseUpdates } from "@/services/webRelease/startReleaseUpdates";

const { App, storeReady } = createApp({ httpClient: createHttpClient(), deviceServices });

registerBackgroundTasks(storeReady);
void storeReady.then(startReleaseUpdates);
registerRootComponent(App);
