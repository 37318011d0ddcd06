import { useEffect } from 'react';

/** Has the browser ask before a reload or a closed tab loses what was typed. */
export function useWarningBeforeClosing(hasChanges: boolean): void {
  useEffect(() => {
    if (!hasChanges) return undefined;
    const warn = (event: Event): void => event.preventDefault();
    addEventListener('beforeunload', warn);
    return () => removeEventListener('beforeunload', warn);
  }, [hasChanges]);
}
