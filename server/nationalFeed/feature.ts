import type { Feature } from "../feature";

export const nationalFeedFeature: Feature = {};
