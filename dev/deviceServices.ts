import { type DeviceServices, deviceServices } from "@/services/deviceServices";

export const localDeviceServices: DeviceServices = { ...deviceServices };
