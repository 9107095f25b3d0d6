// Renders the icons, the splash image and the favicon from assets/logo.svg.
const { readFileSync } = require("node:fs");
const path = require("node:path");
const sharp = require("sharp");

const ASSET_DIRECTORY = path.join(__dirname, "../assets");

const logo = readFileSync(path.join(ASSET_DIRECTORY, "logo.svg"), "utf8");
const transparentLogo = logo.replace(/<rect id="background".*?\/>/, "");
const roundedLogo = logo.replace("<rect ", '<rect rx="230" ');

function renderIcon(fileName, svg, size) {
  return sharp(Buffer.from(svg))
    .resize(size)
    .png({ compressionLevel: 9 })
    .toFile(path.join(ASSET_DIRECTORY, fileName));
}

renderIcon("icon.png", logo, 1024);
renderIcon("splash.png", transparentLogo, 1024);
renderIcon("favicon.png", roundedLogo, 96);
// Android masks all but the central 61% of an adaptive icon.
renderIcon(
  "adaptive-icon.png",
  transparentLogo.replace("0 0 1024 1024", "-256 -256 1536 1536"),
  1024,
);

renderIcon("../public/icons/192.png", roundedLogo, 192);
renderIcon("../public/icons/512.png", roundedLogo, 512);
renderIcon("../public/icons/apple-touch.png", logo, 180);
// A launcher may mask all but the central 80% of a maskable icon.
renderIcon(
  "../public/icons/maskable.png",
  logo.replace("<g ", '<g transform="translate(102.4 102.4) scale(0.8)" '),
  512,
);
