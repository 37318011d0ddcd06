// Real mistakes, which each check must find in a copy of the project before its word is taken.
import { nativePackage } from './project';

/** Replaces the first `right` in a file with `wrong`. The check must then say `finding`. */
export type Mistake = [file: string, right: string, wrong: string, finding: string];

const swift = `${nativePackage}/ios`;
const kotlin = `${nativePackage}/android/src/main/java/app/homeguide/modules`;
const xcode = 'ios/HomeGuide.xcodeproj/project.pbxproj';
const info = 'ios/HomeGuide/Info.plist';
const android = 'android/app/src';
const manifest = `${android}/main/AndroidManifest.xml`;

// prettier-ignore
export const mistakes = {
  codegen: [
    [`${nativePackage}/src/NativeFiles.ts`, 'start: number', 'start: Date', 'Codegen fails on home-guide-native'],
  ],
  autolinking: [
    ['package.json', '"react-native-nitro-modules"', '"ms"', 'react-native-nitro-modules is not linked'],
    [`${kotlin}/HomeGuidePackage.kt`, ': BaseReactPackage()', '', 'home-guide-native is not linked on android'],
  ],
  syntax: [
    [`${swift}/HomeGuideFiles.swift`, 'settle(resolve, reject) {', 'settle(resolve, reject {', 'HomeGuideFiles.swift'],
    [`${swift}/Settle.swift`, 'self.code = code\n  }', 'self.code = code', 'Settle.swift'],
    [`${kotlin}/FilesModule.kt`, 'uri: String, start', 'uri: String start', 'FilesModule.kt'],
    [`${kotlin}/SwitcherCover.kt`, 'FLAG_SECURE)', 'FLAG_SECURE', 'SwitcherCover.kt'],
  ],
  nativeMethods: [
    [`${swift}/HomeGuideCloud.swift`, '@objc(upload:base64:', '@objc(upload:data:', 'lacks upload:base64:'],
    [`${swift}/HomeGuideFiles.swift`, 'start: Double', 'start: Int', 'lacks readRange:'],
    [`${swift}/TurboModules.mm`, 'NativeFilesSpecJSI', 'NativeSystemSpecJSI', 'HomeGuideFiles has no glue'],
    [`${kotlin}/SystemModule.kt`, 'fun isOnline', 'fun isConnected', 'lacks isOnline'],
    [`${kotlin}/HomeGuidePackage.kt`, 'NativeFilesSpec.NAME to ::FilesModule,', '', 'not in HomeGuidePackage'],
  ],
  iosProject: [
    [xcode, 'HomeGuide/SceneDelegate.swift', 'HomeGuide/Scene.swift', 'Scene.swift, which is missing'],
    [xcode, 'fileRef = 13B07FB81A68108700A75B9A', 'fileRef = 13B07FB81A68108700A75B90', 'has no object'],
    [xcode, 'archiveVersion = 1;', 'archiveVersion = 1', 'Error'],
    [info, '</array>', '', 'not well-formed'],
    [info, 'NSCameraUsage', 'NSMicrophoneUsage', 'lacks NSCameraUsageDescription'],
    [info, 'Next-Bold.ttf', 'Next-Black.ttf', 'Next-Black.ttf is missing'],
    ['ios/HomeGuide/PrivacyInfo.xcprivacy', '<false/>', '<true/>', 'declares collection or tracking'],
  ],
  androidProject: [
    [manifest, '</activity>', '', 'not well-formed'],
    [manifest, '@xml/shortcuts', '@xml/shortcut', 'no resource @xml/shortcut'],
    [manifest, '.MainApplication', '.Application', 'no class app.homeguide.Application'],
    [`${android}/main/res/xml/shortcuts.xml`, 'find/gas', 'gas', 'different shortcuts'],
  ],
  permissions: [
    [`${android}/release/AndroidManifest.xml`, 'tools:node="remove"', '', 'would hold android.permission.INTERNET'],
    [manifest, 'permission.WAKE_LOCK', 'permission.VIBRATE', 'would hold android.permission.WAKE_LOCK'],
  ],
  workflow: [
    ['.github/workflows/build.yml', 'runs-on: macos-latest', 'run-on: macos-latest', 'runs-on'],
  ],
} satisfies Record<string, Mistake[]>;

/** Whole entry files, each with what the bundle check must say of it. */
export const bundleMistakes: [code: string, finding: string][] = [
  ["import 'node:fs';", 'Unable to resolve module'],
  ['globalThis.letters = new RegExp(/[a-z]/v);', 'hermesc'],
  ["import '../../src/ui/announce.web';", 'announce.web.ts is not for phones'],
  ["import 'jschardet';", 'into start-up'],
];

export const engineMistakes: [code: string, finding: string][] = [
  ['globalThis.runJobs = async () => structuredClone({});', 'structuredClone is not defined'],
];
