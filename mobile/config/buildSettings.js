/** The largest `versionCode` that Google Play accepts. */
const MAX_BUILD_NUMBER = 2_100_000_000;

/** Reads BUILD_NUMBER, which both stores require to rise with each upload. */
function getBuildNumber() {
  const text = process.env.BUILD_NUMBER || "1";
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_BUILD_NUMBER) {
    throw new Error(
      `BUILD_NUMBER must be an integer from 1 to ${MAX_BUILD_NUMBER}, not "${text}".`,
    );
  }
  return Number(text);
}

/** The host of the links that open the app. iOS and Android verify only HTTPS hosts. */
function getLinkHost() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return apiUrl?.startsWith("https://") ? new URL(apiUrl).hostname : undefined;
}

module.exports = { getBuildNumber, getLinkHost };
