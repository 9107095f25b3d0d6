import type { Feature } from "../feature";

export const bracketFeature: Feature = {};
