// Renders the icons, the splash image and the favicon from assets/logo.svg.
const { readFileSync } = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");

const ASSET_DIRECTORY = path.join(__dirname, "../assets");

const logo = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
const transparentLogo = logo.replace(/<rect id="background".*?\/>/, "");

function renderIcon(fileName, svg, size) {
  return sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}

renderIcon("icon.png", logo, 1024);
renderIcon("splash.png", transparentLogo, 1024);
renderIcon("favicon.png", logo.replace("<rect ", '<rect rx="230" '), 96);
// Android masks all but the central 61% of an adaptive icon.
renderIcon(
  "adaptive-icon.png",
  transparentLogo.replace("0 0 1024 1024", "-256 -256 1536 1536"),
  1024,
);
