import type { Feature } from "../feature";

export const claimsFeature: Feature = {};
