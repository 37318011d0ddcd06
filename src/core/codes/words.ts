// The secret as twelve BIP-39 words, and reading them back as people copy them.
import { sha256 } from '@noble/hashes/sha2.js';
import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';
import type { Bytes } from '../capabilities/files';
import { secretFrom, type Secret } from './secret';

export const wordCount = 12;

/** Positions count from 1. */
export type WordsProblem =
  | { reason: 'wordCount'; count: number }
  | { reason: 'unknownWord'; position: number; word: string }
  | { reason: 'wrongWord'; position: number; word: string }
  | { reason: 'wordsSwapped'; position: number }
  | { reason: 'wrongWords' };

export type WordsReading = { ok: true; value: Secret } | ({ ok: false } & WordsProblem);

export function wordsOf(secret: Secret): string[] {
  return entropyToMnemonic(secret.bytes, wordlist).split(' ');
}

/**
 * Reads typed words, whatever their case, spacing, numbering or line breaks. They must spell one of
 * the secrets named in `secretIds`; if they nearly do, the answer points at the slip.
 */
export async function readWords(text: string, secretIds: readonly string[]): Promise<WordsReading> {
  const words = typedWords(text);
  const indexes = words.map((word) => wordlist.indexOf(word));
  if (words.length !== wordCount) return { ok: false, reason: 'wordCount', count: words.length };
  const unknown = indexes.indexOf(-1);
  if (unknown >= 0) {
    return { ok: false, reason: 'unknownWord', position: unknown + 1, word: words[unknown] ?? '' };
  }

  const matching = async (candidate: readonly number[]): Promise<Secret | null> => {
    const bytes = secretBytes(candidate);
    const secret = bytes && (await secretFrom(bytes));
    return secret && secretIds.includes(secret.id) ? secret : null;
  };
  const secret = await matching(indexes);
  if (secret) return { ok: true, value: secret };

  for (const [at, word] of words.entries()) {
    const [here = 0, next] = indexes.slice(at);
    const replaced = (...values: number[]): number[] =>
      indexes.map((index, place) => values[place - at] ?? index);
    if (next !== undefined && (await matching(replaced(next, here)))) {
      return { ok: false, reason: 'wordsSwapped', position: at + 1 };
    }
    for (const other of wordlist.keys()) {
      if (await matching(replaced(other))) {
        return { ok: false, reason: 'wrongWord', position: at + 1, word };
      }
    }
  }
  return { ok: false, reason: 'wrongWords' };
}

/** Words that are all numbered go by their numbers, since a sheet in two columns is read across. */
function typedWords(text: string): string[] {
  const entries: { number: number; word: string }[] = [];
  let number = NaN;
  for (const token of text
    .normalize('NFKC')
    .toLowerCase()
    .match(/\d+|\p{L}+/gu) ?? []) {
    const isNumber = /^\d/.test(token);
    if (!isNumber) entries.push({ number, word: token });
    number = isNumber ? Number(token) : NaN;
  }
  const numbers = new Set(entries.map((entry) => entry.number));
  if (numbers.size === entries.length && !numbers.has(NaN)) {
    entries.sort((a, b) => a.number - b.number);
  }
  return entries.map((entry) => entry.word);
}

/**
 * Twelve 11-bit numbers are 128 bits of secret and 4 of checksum; null if that is wrong. Working
 * on numbers keeps the search for one wrong word, among 24,576 candidates, quick.
 */
function secretBytes(indexes: readonly number[]): Bytes | null {
  const bytes = new Uint8Array(16);
  let pending = 0;
  let bits = 0;
  let length = 0;
  for (const index of indexes) {
    pending = ((pending << 11) | index) & 0xfffff;
    for (bits += 11; bits >= 8; bits -= 8) bytes[length++] = pending >> (bits - 8);
  }
  return (sha256(bytes)[0] ?? 0) >> 4 === (pending & 0xf) ? bytes : null;
}
