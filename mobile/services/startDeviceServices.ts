import type { AppStore } from "@/app/store";
import type { DeviceServices } from "@/services/deviceServices";
import { startPins } from "@/services/pins/pinService";
import { startAlerts } from "@/services/push/alertService";
import { watchFollowedGames } from "@/services/push/watchFollowedGames";
import { startWidget } from "@/services/widget/widgetService";

/** These services watch `store` and need no React tree, so they also run in background tasks. */
export function startDeviceServices(store: AppStore, services: DeviceServices): void {
  startAlerts(store, services.createPushGateway(store));
  watchFollowedGames(store);
  startPins(store);
  startWidget(store);
}
