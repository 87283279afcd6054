import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo, ROOT } from './steps.js';

// What can be checked of the phone builds with neither platform's SDK: npm run check:phones -- projects

/** Catches imports that only the web accepts. */
function bundles(folder) {
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  // The bytecode compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  assert.ok(expo('Bundling for iOS and Android', ['export', ...platforms, ...bytecode, '--output-dir', folder]));
}

const asks = (permission) => new RegExp(`<uses-permission android:name="android.permission.${permission}"/>`);
const removes = (permission) => new RegExp(`"android.permission.${permission}" tools:node="remove"`);

// For each generated file, what it must hold and why, then what it must not.
const PROJECT_FILES = {
  'ios/SupplyTeacherJobs/Info.plist': [
    {
      'the scene life cycle, without which iOS 27 stops the app': /SceneManifest<.*>EXExpoAppSceneDelegate</s,
      'the scheme that sign-in returns to': /<string>supplyteacherjobs</,
      'background checks': /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</,
      'their task': /BGTaskSchedulerPermittedIdentifiers<\/key>\s*<array>\s*<string>com.expo.modules.backgroundtask/,
      'why it asks for location': /NSLocationWhenInUseUsageDescription<\/key>\s*<string>Get directions/,
      'why it asks for photos': /NSPhotoLibraryUsageDescription<\/key>\s*<string>Choose photos/,
      'the light theme': /UIUserInterfaceStyle<\/key>\s*<string>Light</,
    },
    {
      'permissions that the app never uses': /NS(Camera|Microphone|FaceID|Motion|LocationAlways\w*)UsageDescription/,
      'plain HTTP to any host': /NSAllowsArbitraryLoads<\/key>\s*<true/,
    },
  ],
  'ios/SupplyTeacherJobs/AppDelegate.swift': [
    { 'what the scene starts React Native from': /ExpoReactNativeFactoryProvider/ },
    { 'a second start of React Native': /startReactNative/ },
  ],
  'android/app/src/main/AndroidManifest.xml': [
    {
      'the service behind Instant alerts': /notifee.core.ForegroundService"[^>]*foregroundServiceType="specialUse"/,
      'its reason': /PROPERTY_SPECIAL_USE_FGS_SUBTYPE/,
      'its permission': asks('FOREGROUND_SERVICE_SPECIAL_USE'),
      vibration: asks('VIBRATE'),
      location: asks('ACCESS_COARSE_LOCATION'),
      'the tray icon': /default_notification_icon" android:resource="@drawable\/notification_icon"/,
      'the scheme that sign-in returns to': /android:scheme="supplyteacherjobs"/,
      'no backup of a sign-in': /android:allowBackup="false"/,
      ...Object.fromEntries(
        ['CAMERA', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'SCHEDULE_EXACT_ALARM'].map((name) => [
          `no ${name} from a library`,
          removes(name),
        ]),
      ),
    },
    { 'location in the background': /ACCESS_BACKGROUND_LOCATION/, 'plain HTTP': /usesCleartextTraffic="true"/ },
  ],
  'android/app/src/main/res/values/strings.xml': [{ 'the light theme': /user_interface_style"[^>]*>light</ }, {}],
};

/** Generates both native projects, outside the checkout, from the template that comes with Expo. */
function projects(folder) {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets'])
    cpSync(path.join(ROOT, 'mobile', name), path.join(folder, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  assert.ok(expo('Generating the iOS and Android projects', ['prebuild', folder, '--no-install'], { CI: '1' }));

  const faults = Object.entries(PROJECT_FILES).flatMap(([file, [wanted, unwanted]]) => {
    const text = readFileSync(path.join(folder, file), 'utf8');
    return [
      ...Object.keys(wanted).flatMap((what) => (wanted[what].test(text) ? [] : `${file} lacks ${what}`)),
      ...Object.keys(unwanted).flatMap((what) => (unwanted[what].test(text) ? `${file} has ${what}` : [])),
    ];
  });
  assert.deepEqual(faults, []);
}

const CHECKS = { projects, bundles };

for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS)) {
  assert.ok(Object.hasOwn(CHECKS, name), `No check is called ${name}. Choose from: ${Object.keys(CHECKS)}`);
  const folder = mkdtempSync(path.join(tmpdir(), 'supply-phones-'));
  try {
    CHECKS[name](folder);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
