const configuredUrl = process.env.EXPO_PUBLIC_API_URL;

if (!configuredUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL when the app is bundled.");
}

export const API_URL = configuredUrl.replace(/\/$/, "");
