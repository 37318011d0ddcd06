import { atom } from 'jotai';
import type { GatePass } from '../core/codes/gate';

export type GuideOrder = { codesPass?: GatePass; password?: string };

/** Carries a pass and a password to the preview, which takes them once. An address never holds them. */
export const guideOrderAtom = atom<GuideOrder | null>(null);
