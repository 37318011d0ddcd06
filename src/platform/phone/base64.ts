// Bytes cross to native code as base64, which is itself converted natively.
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { Bytes } from '../../core/capabilities/files';

export const toBase64 = (bytes: Bytes): string => fromByteArray(bytes);

export const fromBase64 = (text: string): Bytes => toByteArray(text) as Bytes;
