import type { Feature } from "../feature";

export const playersFeature: Feature = {};
