/** Stands in for a system dialog. Resolves with the chosen label, or `null` if it is cancelled. */
export function showBrowserDialog(
  title: string,
  labels: string[],
  cancelLabel = 'Cancel',
): Promise<string | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  const buttons = [...labels, cancelLabel].map(label =>
    Object.assign(document.createElement('button'), {
      textContent: label,
      onclick: () => dialog.close(label),
    }),
  );
  dialog.append(title, ...buttons);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(labels.includes(dialog.returnValue) ? dialog.returnValue : null);
    });
  });
}
