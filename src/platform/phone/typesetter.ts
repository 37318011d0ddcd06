import NativePictures from 'home-guide-native/src/NativePictures';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Typesetter } from '../../core/capabilities/typesetter';
import { fromBase64 } from './base64';

const { fs } = BlobUtil;

export const typesetter: Typesetter = {
  async readFont(name) {
    const folder = Platform.OS === 'android' ? fs.asset('fonts') : fs.dirs.MainBundleDir;
    return fromBase64(await fs.readFile(`${folder}/${name}.ttf`, 'base64'));
  },
  async drawParagraph({ text, fontSize, bold, width }) {
    const lines = await NativePictures.drawParagraph(text, fontSize, bold, width);
    return lines.map(({ base64, ...line }) => ({ ...line, png: fromBase64(base64) }));
  },
};
