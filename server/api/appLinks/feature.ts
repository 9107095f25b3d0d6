import type { Feature } from "../../platform/feature";

const options = { schema: { hide: true } };

function buildAppleAssociation(appId: string) {
  return { applinks: { details: [{ appIDs: [appId], components: [{ "/": "/app/*" }] }] } };
}

function buildAssetLinks(packageName: string, fingerprints: string[]) {
  const target = {
    namespace: "android_app",
    package_name: packageName,
    sha256_cert_fingerprints: fingerprints,
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}

/** Serves the files by which iOS and Android verify that the app may open this host's links. */
export const appLinksFeature: Feature = {
  registerRoutes(routes, { settings }) {
    if (settings.IOS_APP_ID) {
      const association = buildAppleAssociation(settings.IOS_APP_ID);
      routes.get("/.well-known/apple-app-site-association", options, () => association);
    }
    if (settings.ANDROID_PACKAGE && settings.ANDROID_CERT_FINGERPRINTS) {
      const links = buildAssetLinks(settings.ANDROID_PACKAGE, settings.ANDROID_CERT_FINGERPRINTS);
      routes.get("/.well-known/assetlinks.json", options, () => links);
    }
  },
};
