import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import {
  captures,
  elements,
  exists,
  filesIn,
  missing,
  read,
  readXml,
  unless,
  type Check,
} from './project';

type Entry = {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
};

const app = 'ios/HomeGuide';
const projectFile = 'ios/HomeGuide.xcodeproj/project.pbxproj';

const allowedUses = ['Camera', 'FaceID', 'PhotoLibrary'].map((use) => `NS${use}UsageDescription`);

export function readPlist<Shape>(root: string, name: string): Shape {
  readXml(root, `${app}/${name}`);
  return parsePlist(read(root, app, name)) as Shape;
}

function projectProblems(root: string): string[] {
  const text = read(root, projectFile);
  const objects = parseProject(text).objects as unknown as Record<string, Entry>;
  const entries = Object.entries(objects);
  const pathOf = (id: string): string => {
    const [parent] = entries.find(([, { children }]) => children?.includes(id)) ?? [];
    return join(parent ? pathOf(parent) : 'ios', objects[id]?.path ?? '');
  };
  const builtBy = (phase: string): string[] =>
    entries
      .flatMap(([, { isa, files = [] }]) => (isa === phase ? files : []))
      .map((id) => pathOf(objects[id]?.fileRef ?? ''));
  const setting = (name: string): string[] =>
    entries.flatMap(([, { buildSettings }]) =>
      buildSettings?.[name] ? `${buildSettings[name]}` : [],
    );

  const named = [
    ...entries
      .filter(([, { isa, sourceTree }]) => isa === 'PBXFileReference' && sourceTree === '<group>')
      .map(([id]) => pathOf(id)),
    ...['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'].flatMap(setting).map((path) => `ios/${path}`),
  ].filter((path) => !path.startsWith('ios/Pods/'));
  const resources = [
    ...filesIn(root, 'assets/fonts', /\.ttf$/),
    ...filesIn(root, app, /\.(storyboard|xcprivacy)$/),
    `${app}/Images.xcassets`,
  ];
  const scheme = read(root, 'ios/HomeGuide.xcodeproj/xcshareddata/xcschemes/HomeGuide.xcscheme');

  return [
    ...missing(
      captures(text + scheme, /\b([0-9A-F]{24})\b/g),
      Object.keys(objects),
      (id) => `The Xcode project has no object ${id}`,
    ),
    ...named.flatMap((path) =>
      unless(exists(root, path), `The Xcode project names ${path}, which is missing`),
    ),
    ...missing(
      filesIn(root, app, /\.swift$/),
      builtBy('PBXSourcesBuildPhase'),
      (path) => `${path} is not compiled`,
    ),
    ...missing(
      resources,
      builtBy('PBXResourcesBuildPhase'),
      (path) => `${path} is not copied into the app`,
    ),
    ...unless(
      setting('IPHONEOS_DEPLOYMENT_TARGET').every((version) => Number(version) >= 16),
      'RoomPlan needs iOS 16',
    ),
  ];
}

function plistProblems(root: string): string[] {
  const info = readPlist<Record<string, unknown> & { UIAppFonts: string[] }>(root, 'Info.plist');
  const privacy = readPlist<{ NSPrivacyTracking: boolean; NSPrivacyCollectedDataTypes: unknown[] }>(
    root,
    'PrivacyInfo.xcprivacy',
  );
  const entitlements = readPlist<Record<string, string[]>>(root, 'HomeGuide.entitlements');
  const uses = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  const screenFonts = captures(read(root, 'src/ui/faces.ts'), /fontFamily: '([^']+)'/g);
  return [
    ...missing(
      allowedUses,
      uses.filter((key) => info[key]),
      (key) => `Info.plist lacks ${key}`,
    ),
    ...missing(uses, allowedUses, (key) => `Info.plist asks for ${key}, which is not allowed`),
    ...missing(
      screenFonts.map((name) => `${name}.ttf`),
      info.UIAppFonts,
      (name) => `UIAppFonts lacks ${name}`,
    ),
    ...info.UIAppFonts.flatMap((name) =>
      unless(exists(root, 'assets/fonts', name), `The font ${name} is missing`),
    ),
    ...unless(
      exists(root, app, `${info.UILaunchStoryboardName}.storyboard`),
      'The launch screen is missing',
    ),
    ...unless(
      !privacy.NSPrivacyTracking && privacy.NSPrivacyCollectedDataTypes.length === 0,
      'The privacy manifest declares collection or tracking',
    ),
    ...unless(
      Boolean(entitlements['com.apple.developer.ubiquity-container-identifiers']?.length),
      'The entitlements name no iCloud container',
    ),
  ];
}

function assetProblems(root: string): string[] {
  const sets = filesIn(root, app, /\.xcassets\/.+\/Contents\.json$/);
  const pictures = sets.flatMap((path) => {
    const { images = [] } = JSON.parse(read(root, path)) as { images?: { filename: string }[] };
    return images.map(({ filename }) => join(dirname(path), filename));
  });
  const launchScreen = readXml(root, `${app}/LaunchScreen.storyboard`);
  const used = ['image', 'namedColor'].flatMap((tag) => elements(launchScreen, tag));
  // A PNG's 26th byte is its colour type, in which 4 means alpha.
  const iconType = readFileSync(
    join(root, app, 'Images.xcassets/AppIcon.appiconset/icon.png'),
  ).readUInt8(25);
  return [
    ...pictures.flatMap((path) => unless(exists(root, path), `${path} is missing`)),
    ...missing(
      used.map((asset) => asset.getAttribute('name') ?? ''),
      sets.map((path) => basename(dirname(path)).replace(/\.\w+$/, '')),
      (name) => `The launch screen uses ${name}, which is no asset`,
    ),
    ...unless((iconType & 4) === 0, 'The App Store refuses an icon with an alpha channel'),
  ];
}

export const checkIosProject: Check = (root) => [
  ...projectProblems(root),
  ...plistProblems(root),
  ...assetProblems(root),
];
