// Declares `require.context`, and `process.env`, whose EXPO_PUBLIC_ variables Expo inlines.
/// <reference types="expo/types/metro-require" />

declare module "*.svg" {
  const assetId: number;
  export default assetId;
}
