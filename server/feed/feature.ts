import type { Feature } from "../feature";

export const feedFeature: Feature = {};
