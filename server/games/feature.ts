import type { Feature } from "../feature";

export const gamesFeature: Feature = {};
