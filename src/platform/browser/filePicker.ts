type Options = Pick<HTMLInputElement, 'accept'> &
  Partial<Pick<HTMLInputElement, 'multiple' | 'capture'>>;

/** Opens the browser's file picker. No files means that it was cancelled. */
export function pickFiles(options: Options): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options, {
    type: 'file',
    hidden: true,
  });
  // Safari forgets an input that is not in the page while its picker is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}
