import type { AppStore } from "@/app/store";
import type { DeviceServices } from "@/services/deviceServices";

export const startDeviceServices: (store: AppStore, services: DeviceServices) => void = () => {};
