/** The compiled vocabulary stores a sense as one number: the concept's id, then these bits. */
export const senseBits = { key: 1, plural: 2, doubtful: 4, count: 8 } as const;
