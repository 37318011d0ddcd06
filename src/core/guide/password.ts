export const passwordLength = { least: 8, most: 40 } as const;

export type PasswordProblem = 'passwordTooShort' | 'passwordUnusable';

/** PDF readers disagree on how to encode anything beyond an English keyboard, and lock people out. */
export function passwordProblem(password: string): PasswordProblem | null {
  if (!/^[ -~]*$/.test(password) || password.length > passwordLength.most)
    return 'passwordUnusable';
  return password.length < passwordLength.least ? 'passwordTooShort' : null;
}
