/** Opens the browser's file picker. It works only during a press, so await nothing before it. */
export function chooseFile(accept: string, capture?: 'environment'): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.hidden = true;
  if (capture) input.setAttribute('capture', capture);
  // Safari on iOS loses the choice unless the input is in the document.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
