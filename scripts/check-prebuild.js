// Generates the Android and iOS projects in a scratch folder, with and without the optional
// settings, and checks what they ask of the phone. It needs no SDK and compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { installAppPackages } from './lib/packages.js';
import { APP } from './lib/paths.js';
import { main, runNode } from './lib/run.js';

const INPUTS = ['app.config.js', 'react-native.config.js', 'package.json', 'assets', 'locales'];
const EXPO = join(APP, 'node_modules', 'expo');
const APP_ID = 'com.example.taxi';
const MAPS_KEY = 'example-maps-key';

const FIREBASE_FILES = {
  'google-services.json': JSON.stringify({ project_info: { project_id: 'example' }, client: [] }),
  'GoogleService-Info.plist':
    '<plist version="1.0"><dict><key>PROJECT_ID</key><string>example</string></dict></plist>',
};

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
const IOS_TEXTS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];

const read = (...path) => fs.readFileSync(join(...path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

async function prebuild(folder, { hasFirebase, hasMapsKey }) {
  for (const name of INPUTS) fs.cpSync(join(APP, name), join(folder, name), { recursive: true });
  fs.symlinkSync(join(APP, 'node_modules'), join(folder, 'node_modules'), 'junction');
  for (const [name, text] of hasFirebase ? Object.entries(FIREBASE_FILES) : []) {
    fs.writeFileSync(join(folder, name), text);
  }
  await runNode('expo prebuild', [join(EXPO, 'bin', 'cli'), 'prebuild', '--no-install'], {
    cwd: folder,
    env: {
      APP_ID,
      ANDROID_MAPS_KEY: hasMapsKey ? MAPS_KEY : '',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

/** The Android source folders of the libraries that a build would link. */
function linkedLibraries(folder) {
  const ask = (command) => {
    const args = [join(EXPO, 'bin', 'autolinking'), command, '--platform', 'android', '--json'];
    return JSON.parse(execFileSync(process.execPath, args, { cwd: folder }));
  };
  return [
    ...ask('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).map((each) => each.platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function checkAndroid(folder, { hasFirebase, hasMapsKey }) {
  const project = join(folder, 'android', 'app');
  const manifestOf = (source) => join(source, 'src', 'main', 'AndroidManifest.xml');
  const manifest = read(manifestOf(project));
  const libraries = linkedLibraries(folder);

  // Gradle merges in the libraries' manifests, less whatever ours removes.
  const all = [project, ...libraries].map(manifestOf).filter(fs.existsSync);
  const asked = all.flatMap((file) => matches(read(file), /<uses-permission[^>]*?name="(.+?)"/g));
  const removed = matches(manifest, /<uses-permission[^>]*?name="([^"]+)"[^>]*node="remove"/g);
  const granted = [...new Set(asked)].filter((name) => !removed.includes(name));
  assert.deepEqual(granted.sort(), ANDROID_PERMISSIONS);

  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(read(project, 'src', 'debug', 'AndroidManifest.xml'), /CleartextTraffic="true"/);
  assert.match(manifest, /allowBackup="false"/);
  assert.match(read(project, 'src/main/res/values/colors.xml'), /splashscreen_background">#000000/);
  assert.equal(manifest.includes(MAPS_KEY), hasMapsKey, 'the Maps key');

  const gradle = read(project, 'build.gradle');
  const linksFirebase = libraries.some((source) => source.includes('@react-native-firebase'));
  assert.ok(gradle.includes(`applicationId '${APP_ID}'`), 'the application id');
  assert.equal(gradle.includes('firebase.crashlytics'), hasFirebase, "Firebase's Gradle plugin");
  assert.equal(linksFirebase, hasFirebase, "Firebase's native code");
}

function checkIos(folder, { hasFirebase }) {
  const project = join(folder, 'ios', 'CityTaxi');
  const info = read(project, 'Info.plist');
  // The development launcher's own build step takes the local network text out of a release.
  const texts = matches(info, /<key>(\w+UsageDescription)</g).sort();
  assert.deepEqual(texts, ['NSLocalNetworkUsageDescription', ...IOS_TEXTS]);
  for (const language of ['en', 'ru']) {
    const strings = read(project, 'Supporting', `${language}.lproj`, 'InfoPlist.strings');
    assert.deepEqual(matches(strings, /(\w+UsageDescription)/g).sort(), IOS_TEXTS);
  }
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  assert.doesNotMatch(read(project, 'CityTaxi.entitlements'), /<key>/);

  const firebaseSigns = [
    read(project, 'AppDelegate.swift').includes('FirebaseApp.configure()'),
    read(folder, 'ios', 'Podfile').includes('$RNFirebaseDisableSPM = true'),
    JSON.parse(read(folder, 'ios', 'Podfile.properties.json'))['ios.useFrameworks'] === 'static',
  ];
  assert.deepEqual(firebaseSigns, [hasFirebase, hasFirebase, hasFirebase]);
}

await main(async () => {
  await installAppPackages();
  for (const isSet of [false, true]) {
    console.log(`\n== Prebuild ${isSet ? 'with' : 'without'} Firebase files and a Maps key ==`);
    const settings = { hasFirebase: isSet, hasMapsKey: isSet };
    const folder = fs.mkdtempSync(join(tmpdir(), 'city-taxi-prebuild-'));
    try {
      await prebuild(folder, settings);
      checkAndroid(folder, settings);
      // Expo generates no iOS project on Windows.
      if (process.platform !== 'win32') checkIos(folder, settings);
    } finally {
      fs.rmSync(folder, { recursive: true, force: true });
    }
  }
  console.log('\nThe generated projects ask only for the expected permissions.');
});
