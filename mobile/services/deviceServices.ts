/** The device capabilities that an entry point hands to the app. */
export type DeviceServices = object;

export const deviceServices: DeviceServices = {};
