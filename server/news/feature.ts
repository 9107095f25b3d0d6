import type { Feature } from "../feature";

export const newsFeature: Feature = {};
