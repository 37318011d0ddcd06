// Installs the web standards that shared code uses and Hermes lacks.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'intl-pluralrules';

// Fonts and spreadsheets need more encodings than UTF-8.
globalThis.TextDecoder = TextDecoder;

// Loaded at its first use, which is never on the way to the first screen.
Object.defineProperty(globalThis, 'crypto', {
  configurable: true,
  get: () => require('react-native-quick-crypto'),
});
