import type { Feature } from "../feature";

export const syncFeature: Feature = {};
