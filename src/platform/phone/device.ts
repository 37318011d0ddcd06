import NativeCloud from 'home-guide-native/src/NativeCloudIOS';
import NativeFolder from 'home-guide-native/src/NativeFolderAndroid';
import NativeRoomScan from 'home-guide-native/src/NativeRoomScanIOS';
import NativeSystem from 'home-guide-native/src/NativeSystem';
import type { Cloud } from '../../core/capabilities/cloud';
import type { Device } from '../../core/device';
import { systemClock } from '../../core/systemClock';
import { chosenFolder } from './chosenFolder';
import { openDatabase } from './database';
import { copiesFolder, discard, eraseLibraryCopies } from './disk';
import { documents } from './documents';
import { files } from './files';
import { iCloud } from './iCloud';
import { photos } from './photos';
import { roomPlanScanner } from './scanner';
import { screenLock } from './screenLock';
import { secrets } from './secrets';
import { share } from './share';
import { clipboard, connection, currentLocale, installId, links } from './system';
import { tipStore } from './tipStore';
import { typesetter } from './typesetter';

function cloud(): Cloud | null {
  if (NativeCloud) return iCloud(NativeCloud);
  return NativeFolder ? chosenFolder(NativeFolder) : null;
}

/** Erases what an earlier run picked or shared and had no chance to remove. */
export async function eraseLeftovers(): Promise<void> {
  await discard(copiesFolder());
  await eraseLibraryCopies();
}

export function phoneDevice(): Device {
  const device: Device = {
    openDatabase,
    installId,
    files,
    photos,
    documents,
    share,
    secrets,
    screenLock,
    clipboard,
    typesetter,
    cloud: cloud(),
    connection,
    scanner: NativeRoomScan?.isSupported() ? roomPlanScanner(NativeRoomScan) : null,
    tipStore,
    erasableStorage: null,
    links,
    locale: currentLocale(),
    clock: systemClock,
  };
  // The answer comes while the home is opening, so start-up does not wait for it.
  void NativeSystem.hasStore()
    .catch(() => true)
    .then((hasStore) => {
      if (!hasStore) device.tipStore = null;
    });
  return device;
}
