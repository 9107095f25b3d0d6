import { registerRootComponent } from "expo";

import { createApp } from "@/app/createApp";
import { deviceServices } from "@/services/deviceServices";
import { createHttpClient } from "@/services/httpClient";
import { registerBackgroundTasks } from "@/services/registerBackgroundTasks";

const { App, storeReady } = createApp({ httpClient: createHttpClient(), deviceServices });

registerBackgroundTasks(storeReady);
registerRootComponent(App);
