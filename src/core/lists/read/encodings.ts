/** What Excel and Notepad save on Windows and Macs around the world. */
export const encodings = [
  'utf-8',
  'cp1252',
  'mac-roman',
  'cp850',
  'cp1250',
  'cp1251',
  'cp1253',
  'cp1254',
  'cp1255',
  'cp1256',
  'cp932',
  'gb18030',
  'big5hkscs',
  'cp949',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
] as const;

export type Encoding = (typeof encodings)[number];
