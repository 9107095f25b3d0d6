import type { AppStore } from "@/app/store";
import type { PushGateway } from "@/services/push/pushGateway";
import { createServerPushGateway } from "@/services/push/serverPushGateway";

/** The device capabilities that an entry point hands to the app. */
export interface DeviceServices {
  createPushGateway(store: AppStore): PushGateway;
}

export const deviceServices: DeviceServices = { createPushGateway: createServerPushGateway };
