// Writes a .br and a .gz file beside each compressible file of the web build, for the server to send.
const { readdir, readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { promisify } = require("node:util");
const zlib = require("node:zlib");

const BUILD_DIRECTORY = path.join(__dirname, "../dist/web");
const COMPRESSIBLE_FILE = /\.(js|css|html|svg|ttf|ico)$/;

async function compressFile(fileName) {
  const filePath = path.join(BUILD_DIRECTORY, fileName);
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(zlib.brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(zlib.gzip)(content, { level: 9 }));
}

async function compressBuild() {
  const fileNames = await readdir(BUILD_DIRECTORY, { recursive: true });
  await Promise.all(fileNames.filter((name) => COMPRESSIBLE_FILE.test(name)).map(compressFile));
}

compressBuild();
