import type { Feature } from "../feature";

export const teamsFeature: Feature = {};
