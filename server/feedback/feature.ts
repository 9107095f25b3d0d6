import type { Feature } from "../feature";

export const feedbackFeature: Feature = {};
