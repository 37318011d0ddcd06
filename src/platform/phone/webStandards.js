// Installs the web standards that shared code uses and Hermes lacks.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import 'intl-pluralrules';

// Fonts and spreadsheets need more encodings than UTF-8.
globalThis.TextDecoder = TextDecoder;

/** These load at their first use, which is never on the way to the first screen. */
const onDemand = {
  crypto: () => require('react-native-quick-crypto'),
  ReadableStream: () => require('web-streams-polyfill').ReadableStream,
  WritableStream: () => require('web-streams-polyfill').WritableStream,
  TransformStream: () => require('web-streams-polyfill').TransformStream,
};

for (const [name, get] of Object.entries(onDemand)) {
  Object.defineProperty(globalThis, name, { configurable: true, get });
}
