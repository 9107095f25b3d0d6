import { type DeviceServices, deviceServices } from "@/services/deviceServices";

import { createLocalPushGateway } from "./localPushGateway";

export const localDeviceServices: DeviceServices = {
  createPushGateway(store) {
    // The relay shows the simulated games' alerts. The console can call pushGateway.emitMessage.
    const pushGateway = createLocalPushGateway(deviceServices.createPushGateway(store));
    Object.assign(globalThis, { pushGateway });
    return pushGateway;
  },
};
