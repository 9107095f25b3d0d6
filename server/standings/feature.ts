import type { Feature } from "../feature";

export const standingsFeature: Feature = {};
