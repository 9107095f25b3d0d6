import type { Feature } from "../feature";

export const followsFeature: Feature = {};
