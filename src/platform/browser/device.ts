import type { Device } from '../../core/device';
import { systemClock } from '../../core/systemClock';
import { clipboard } from './clipboard';
import { cloud } from './cloud';
import { openDatabase } from './database';
import { documents } from './documents';
import { files } from './files';
import { photos } from './photos';
import { secrets } from './secrets';
import { share } from './share';
import { connection, erasableStorage, installId, links, locale } from './system';
import { typesetter } from './typesetter';

export const browserDevice: Device = {
  openDatabase,
  installId,
  files,
  photos,
  documents,
  share,
  secrets,
  screenLock: null,
  clipboard,
  typesetter,
  cloud,
  connection,
  scanner: null,
  tipStore: null,
  erasableStorage,
  links,
  locale,
  clock: systemClock,
};
