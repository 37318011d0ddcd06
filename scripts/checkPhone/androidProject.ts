import { basename, dirname } from 'node:path';
import { readPlist } from './iosProject';
import {
  captures,
  elements,
  exists,
  filesIn,
  libraries,
  missing,
  read,
  readXml,
  unless,
  type Check,
} from './project';

const sources = 'android/app/src';
const manifest = `${sources}/main/AndroidManifest.xml`;
const shortcuts = `${sources}/main/res/xml/shortcuts.xml`;

/** Play Billing comes from Maven, where its manifest cannot be read without building. */
const addedByBilling = ['android.permission.INTERNET', 'com.android.vending.BILLING'];

function attributes(root: string, path: string, tag: string, name: string): string[] {
  return elements(readXml(root, path), tag).flatMap((element) => element.getAttribute(name) ?? []);
}

function definedResources(root: string): string[] {
  return filesIn(root, `${sources}/main/res`, /./).flatMap((path) => {
    const [type] = basename(dirname(path)).split('-');
    if (type !== 'values') return `${type}/${basename(path).split('.')[0]}`;
    return elements(readXml(root, path), '*').map(
      (value) => `${value.tagName}/${value.getAttribute('name')}`,
    );
  });
}

export const checkAndroidProject: Check = (root) => {
  const used = filesIn(root, sources, /\.xml$/)
    .flatMap((path) => captures(readXml(root, path).toString(), /[">]@(\w+\/\w+)/g))
    // These come with AppCompat.
    .filter((name) => !name.includes('/abc_'));
  const declared = ['application', 'activity']
    .flatMap((tag) => attributes(root, manifest, tag, 'android:name'))
    .map((name) => `app.homeguide${name}`);
  const { name } = JSON.parse(read(root, 'app.json')) as { name: string };
  const starters = [
    `${sources}/main/java/app/homeguide/MainActivity.kt`,
    'ios/HomeGuide/SceneDelegate.swift',
  ];

  const info = readPlist<{ UIApplicationShortcutItems: Record<string, string>[] }>(
    root,
    'Info.plist',
  );
  const onIos = info.UIApplicationShortcutItems.map((item) => item.UIApplicationShortcutItemType);
  const onAndroid = attributes(root, shortcuts, 'intent', 'android:data');

  return [
    ...missing(used, definedResources(root), (name) => `There is no resource @${name}`),
    ...declared.flatMap((name) =>
      unless(
        exists(root, sources, 'main/java', `${name.replaceAll('.', '/')}.kt`),
        `There is no class ${name}`,
      ),
    ),
    ...missing(
      attributes(root, shortcuts, 'intent', 'android:targetClass'),
      declared,
      (name) => `A shortcut opens ${name}, which the manifest lacks`,
    ),
    ...starters.flatMap((path) =>
      unless(read(root, path).includes(`"${name}"`), `${path} does not start ${name}`),
    ),
    ...unless(onIos.join() === onAndroid.join(), 'The two phones have different shortcuts'),
  ];
};

/** Merges the manifests as a release build does, and compares with the allow-list. */
export const checkPermissions: Check = (root) => {
  const requests = (path: string): { name: string; isRemoval: boolean }[] =>
    ['uses-permission', 'uses-permission-sdk-23']
      .flatMap((tag) => elements(readXml(root, path), tag))
      .map((request) => ({
        name: request.getAttribute('android:name') ?? '',
        isRemoval: request.getAttribute('tools:node') === 'remove',
      }));
  const ours = [manifest, `${sources}/release/AndroidManifest.xml`].flatMap(requests);
  const theirs = libraries(root)
    .filter(({ folder }) => exists(root, folder, 'android'))
    .flatMap(({ folder }) => filesIn(root, `${folder}/android`, /\/main\/AndroidManifest\w*\.xml$/))
    .flatMap(requests);

  const removed = ours.filter(({ isRemoval }) => isRemoval).map(({ name }) => name);
  const asked = [...ours, ...theirs].filter(({ isRemoval }) => !isRemoval).map(({ name }) => name);
  const allowed = read(root, 'android/permissions.txt').trim().split('\n');
  return [
    ...missing(
      [...asked, ...addedByBilling],
      [...allowed, ...removed],
      (name) => `The release app would hold ${name}`,
    ),
    ...removed.flatMap((name) => unless(!allowed.includes(name), `${name} is needed, but removed`)),
  ];
};
