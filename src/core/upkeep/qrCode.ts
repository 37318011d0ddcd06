import { encode } from 'uqr';
import { shape, type Mark, type Tag } from '../pdf/blocks';

/** A square QR code. It needs white paper around it, four modules wide. */
export function qrCode(text: string, side: number, tag: Tag): Mark {
  return shape({ width: side, height: side }, tag, (document) => {
    // Level M survives a scuffed label.
    const { data, size } = encode(text, { ecc: 'M', border: 0 });
    document.scale(side / size);
    for (const [y, modules] of data.entries()) {
      let start = modules.indexOf(true);
      while (start >= 0) {
        const gap = modules.indexOf(false, start);
        const end = gap < 0 ? size : gap;
        document.rect(start, y, end - start, 1);
        start = modules.indexOf(true, end);
      }
    }
    document.fill('black');
  });
}
