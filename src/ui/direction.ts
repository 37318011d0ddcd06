/** Sets a browser's writing direction for all inside a view. A phone takes it from the system. */
export function flowing(direction: string): object {
  return { dir: direction };
}
