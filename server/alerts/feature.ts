import type { Feature } from "../feature";

export const alertsFeature: Feature = {};
