import type { Feature } from "../feature";

export const liveActivitiesFeature: Feature = {};
