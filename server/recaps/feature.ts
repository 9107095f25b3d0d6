import type { Feature } from "../feature";

export const recapsFeature: Feature = {};
