import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, stat, symlink } from "node:fs/promises";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join, relative, resolve } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

const { IOSConfig } = createRequire(import.meta.url)("expo/config-plugins");

const MOBILE_DIRECTORY = resolve(import.meta.dirname, "../../mobile");
const GENERATED_DIRECTORIES = ["ios", "android", "dist", ".expo"];
const INFO_PLIST = "ios/Chalkline/Info.plist";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const IOS_TARGETS = ["Chalkline", "ExpoWidgetsTarget"];

let workspaceDirectory, projectDirectory;

// Prebuild also rewrites package.json, so it runs on a copy. It needs no SDK and no network.
beforeAll(async () => {
  workspaceDirectory = await mkdtemp(join(tmpdir(), "chalkline-prebuild-"));
  projectDirectory = join(workspaceDirectory, "mobile");
  await symlink(
    join(MOBILE_DIRECTORY, "../node_modules"),
    join(workspaceDirectory, "node_modules"),
  );
  await cp(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_DIRECTORIES.includes(relative(MOBILE_DIRECTORY, path)),
  });
  await promisify(execFile)("../node_modules/.bin/expo", ["prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://scores.example.com",
      BUILD_NUMBER: "42",
    },
  });
}, 300_000);

afterAll(() => rm(workspaceDirectory, { recursive: true }));

/** Reads a generated file, without the white space between XML elements. */
async function readOutput(path) {
  return (await readFile(join(projectDirectory, path), "utf8")).replace(/>\s+</g, "><");
}

/** Lists the paths of the files that Xcode copies into the bundle of `targetName`. */
function listResourcePaths(targetName) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const { PBXResourcesBuildPhase, PBXBuildFile, PBXFileReference } = project.hash.project.objects;
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return target.buildPhases
    .flatMap((phase) => PBXResourcesBuildPhase[phase.value]?.files ?? [])
    .map((file) => PBXFileReference[PBXBuildFile[file.value].fileRef].path)
    .map(IOSConfig.XcodeUtils.unquote);
}

test("Info.plist has a scene manifest that names Expo's scene delegate", async () => {
  expect(await readOutput(INFO_PLIST)).toMatch(
    /<key>UIApplicationSceneManifest<\/key>.*<string>EXExpoAppSceneDelegate<\/string>/,
  );
});

test("the app delegate leaves starting React Native to the scene delegate", async () => {
  const appDelegate = await readOutput("ios/Chalkline/AppDelegate.swift");
  expect(appDelegate).toContain("ExpoAppDelegate, ExpoReactNativeFactoryProvider");
  expect(appDelegate).not.toContain("startReactNative");
});

test("the iOS app is associated with the server's host", async () => {
  expect(await readOutput("ios/Chalkline/Chalkline.entitlements")).toContain(
    "associated-domains</key><array><string>applinks:scores.example.com</string>",
  );
});

test("the Android app has a verified intent filter for the web app's links", async () => {
  const [filter] = /<intent-filter android:autoVerify="true".*?<\/intent-filter>/.exec(
    await readOutput(MANIFEST),
  );
  expect(filter).toContain(
    'android:scheme="https" android:host="scores.example.com" android:pathPrefix="/app/"',
  );
  expect(filter).toContain("android.intent.category.BROWSABLE");
});

test.each(IOS_TARGETS)("the %s target has BUILD_NUMBER as its bundle version", async (target) => {
  expect(await readOutput(`ios/${target}/Info.plist`)).toContain(
    "<key>CFBundleVersion</key><string>42</string>",
  );
});

test("the Android app has BUILD_NUMBER as its version code", async () => {
  expect(await readOutput("android/app/build.gradle")).toMatch(/versionCode 42$/m);
});

test.each([
  ["Chalkline", "Chalkline/PrivacyInfo.xcprivacy"],
  ["ExpoWidgetsTarget", "PrivacyInfo.xcprivacy"],
])("the %s target bundles one privacy manifest", (target, expectedPath) => {
  const paths = listResourcePaths(target).filter((path) => path.endsWith(".xcprivacy"));
  expect(paths).toEqual([expectedPath]);
});

test.each(IOS_TARGETS)("%s declares its use of the app group's UserDefaults", async (target) => {
  expect(await readOutput(`ios/${target}/PrivacyInfo.xcprivacy`)).toContain(
    "<string>1C8F.1</string>",
  );
});

test.each([
  ["EmailAddress", true],
  ["CrashData", false],
])("the privacy manifest declares %s, linked to the user: %s", async (type, isLinked) => {
  expect(await readOutput("ios/Chalkline/PrivacyInfo.xcprivacy")).toContain(
    `${type}</string><key>NSPrivacyCollectedDataTypeLinked</key><${isLinked}/>`,
  );
});

test("an iOS release build writes a source map", () => {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(projectDirectory),
    { targetName: "Chalkline", buildConfiguration: "Release" },
  );
  expect(buildSettings.SOURCEMAP_FILE).toBe('"$(SRCROOT)/main.jsbundle.map"');
});

test("the Xcode project has the widget extension", async () => {
  const project = await readOutput("ios/Chalkline.xcodeproj/project.pbxproj");
  expect(project).toContain("com.apple.product-type.app-extension");
  expect(project).toContain("app.chalkline.widgets");
});

test("the extension holds the widget and the live activity", async () => {
  expect(await readOutput("ios/ExpoWidgetsTarget/index.swift")).toMatch(
    /ScoresWidget\(\)\s+WidgetLiveActivity\(\)/,
  );
});

test.each([
  "NSSupportsLiveActivities",
  "NSSupportsLiveActivitiesFrequentUpdates",
  "ExpoWidgets_EnablePushNotifications",
])("Info.plist enables %s", async (key) => {
  expect(await readOutput(INFO_PLIST)).toContain(`<key>${key}</key><true/>`);
});

test("Info.plist permits the background task", async () => {
  const infoPlist = await readOutput(INFO_PLIST);
  expect(infoPlist).toContain("<string>processing</string>");
  expect(infoPlist).toContain("<string>com.expo.modules.backgroundtask.processing</string>");
});

test.each(IOS_TARGETS)("the %s target is in the app group", async (target) => {
  expect(await readOutput(`ios/${target}/${target}.entitlements`)).toContain(
    "<string>group.app.chalkline</string>",
  );
});

test("the iOS app has the push entitlement", async () => {
  expect(await readOutput("ios/Chalkline/Chalkline.entitlements")).toContain("aps-environment");
});

test("both apps open chalkline:// links", async () => {
  expect(await readOutput(INFO_PLIST)).toContain("<string>chalkline</string>");
  expect(await readOutput(MANIFEST)).toContain('android:scheme="chalkline"');
});

test("the Android manifest has the widget's receiver", async () => {
  expect(await readOutput(MANIFEST)).toMatch(
    /<receiver android:name="\.widget\.ScoresWidget".*APPWIDGET_UPDATE/,
  );
});

test("Notifee's foreground service has the dataSync type and its permission", async () => {
  const manifest = await readOutput(MANIFEST);
  expect(manifest).toContain(
    '"app.notifee.core.ForegroundService" android:foregroundServiceType="dataSync"',
  );
  expect(manifest).toContain("android.permission.FOREGROUND_SERVICE_DATA_SYNC");
});

test("Gradle is given a Maven repository that holds Notifee's core", async () => {
  const properties = await readOutput("android/gradle.properties");
  const [{ url }] = JSON.parse(/^android\.extraMavenRepos=(.*)$/m.exec(properties)[1]);
  expect((await stat(join(url, "app/notifee/core"))).isDirectory()).toBe(true);
});

test("the Android project has the notification icon", async () => {
  expect(await readOutput("android/app/src/main/res/drawable/ic_notification.xml")).toContain(
    "<vector",
  );
});

test.each([
  "CAMERA",
  "READ_EXTERNAL_STORAGE",
  "RECORD_AUDIO",
  "SCHEDULE_EXACT_ALARM",
  "SYSTEM_ALERT_WINDOW",
  "WRITE_EXTERNAL_STORAGE",
])("the Android manifest removes the unused %s permission", async (permission) => {
  expect(await readOutput(MANIFEST)).toMatch(
    new RegExp(`"android\\.permission\\.${permission}"[^>]* tools:node="remove"`),
  );
});

test("Android's backups leave out the secure store", async () => {
  expect(await readOutput(MANIFEST)).toContain(
    'android:dataExtractionRules="@xml/secure_store_data_extraction_rules"',
  );
});
