/** Opens the browser's file dialog. Resolves no files on cancel. */
export function selectFiles(accept: string, limit: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  // A detached input can be garbage-collected before its dialog closes.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].slice(0, limit));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}
