import { decode } from 'iconv-lite';
import { chardet } from 'jschardet';
import { encodings, type Encoding } from './encodings';

export function decodeText(
  bytes: Uint8Array,
  chosen?: Encoding,
): { text: string; encoding: Encoding } {
  const options = { includeEncodings: encodings, compatNames: false, maxBytes: bytes.length };
  const encoding = chosen ?? ((chardet.detect(bytes, options).encoding ?? 'utf-8') as Encoding);
  return { text: decode(bytes, encoding), encoding };
}

/** The file's first unusual words as each encoding would spell them, for a person to pick from. */
export function spellings(bytes: Uint8Array): { encoding: Encoding; words: string }[] {
  const first = bytes.findIndex((byte) => byte > 0x7f);
  const part = bytes.subarray(bytes.lastIndexOf(0x0a, first) + 1, first + 2000);
  const spelled = encodings
    .filter((encoding) => !encoding.startsWith('utf-16'))
    .map((encoding) => {
      const words =
        decode(part, encoding).match(/[a-z]*[\u0080-\uFFFF][a-z\u0080-\uFFFF]{0,20}/gi) ?? [];
      return { encoding, words: [...new Set(words)].slice(0, 4).join(', ') };
    });
  const readable = spelled.filter(({ words }) => words && !words.includes('\uFFFD'));
  return readable.filter(
    ({ words }, index) => readable.findIndex((other) => other.words === words) === index,
  );
}
