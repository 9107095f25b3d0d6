/** Expo inlines these variables when it bundles the app. */
declare const process: { env: Record<`EXPO_PUBLIC_${string}`, string | undefined> };

declare module "*.svg" {
  const assetId: number;
  export default assetId;
}
