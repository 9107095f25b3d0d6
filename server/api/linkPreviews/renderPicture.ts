import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { once } from "es-toolkit";
import type { Font, FontWeight } from "satori";
import sharp from "sharp";

import type { ImageSources } from "./pictures/elements";
import { drawGame } from "./pictures/drawGame";
import { drawMatchup } from "./pictures/drawMatchup";
import { drawProfile } from "./pictures/drawProfile";
import { drawStory } from "./pictures/drawStory";
import { ICON_SIZE, PICTURE_SIZE, type Card, type PictureRequest } from "./types";

async function loadFont(styleName: string, weight: FontWeight): Promise<Font> {
  const filePath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${styleName}/Inter_${styleName}.ttf`,
  );
  return { name: "Inter", weight, data: await readFile(filePath) };
}

/** Satori parses the fonts once for each array that it is given. */
const loadFonts = once(() =>
  Promise.all([loadFont("500Medium", 500), loadFont("800ExtraBold", 800)]),
);

function encodeLogos(images: PictureRequest["images"]): ImageSources {
  return new Map(
    [...images].map(([url, png]) => [
      url,
      `data:image/png;base64,${Buffer.from(png).toString("base64")}`,
    ]),
  );
}

function drawCard(card: Card, images: PictureRequest["images"]) {
  if (card.kind === "story") return drawStory(card);
  const logos = encodeLogos(images);
  if (card.kind === "matchup") return drawMatchup(card, logos);
  return card.kind === "game" ? drawGame(card, logos) : drawProfile(card, logos);
}

/** Satori converts text to paths, so rasterizing its SVG needs no system font. */
export async function renderPicture({ card, images }: PictureRequest): Promise<Uint8Array> {
  // Most processes that import this module never draw, and Satori is slow to load.
  const { default: satori } = await import("satori");
  const size = card.kind === "matchup" ? ICON_SIZE : PICTURE_SIZE;
  const svg = Buffer.from(
    await satori(drawCard(card, images), { ...size, fonts: await loadFonts() }),
  );
  if (card.kind === "matchup") return sharp(svg).png().toBuffer();
  const photo = card.kind === "story" && card.heroUrl && images.get(card.heroUrl);
  const picture = photo
    ? sharp(photo)
        .resize(PICTURE_SIZE)
        .composite([{ input: svg }])
    : sharp(svg);
  return picture.jpeg({ quality: 88, chromaSubsampling: "4:4:4" }).toBuffer();
}
