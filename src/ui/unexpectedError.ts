import { createContext } from 'react';

/** Takes an error that no screen expected, thrown outside rendering. */
export const UnexpectedErrorContext = createContext<(error: unknown) => void>((error) => {
  throw error;
});
