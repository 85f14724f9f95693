/** Opens the browser's file chooser. Resolves with none if the person cancels. */
export function chooseFiles(options: { accept: string; multiple: boolean }) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  // Safari reports nothing from an input that is outside the page.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
