export const API_URL = (process.env.EXPO_PUBLIC_API_URL || location.origin).replace(/\/$/, "");
