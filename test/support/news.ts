import sharp from "sharp";

export function buildArticleForm(overrides = {}) {
  return {
    title: "Five things from the weekend",
    body: "The **bullpens** decided it.",
    heroImageId: null,
    status: "published",
    ...overrides,
  };
}

/** A plain green picture, as a sharp pipeline to encode. */
export function createImage(width = 320, height = 180) {
  return sharp({ create: { width, height, channels: 3, background: "green" } });
}
