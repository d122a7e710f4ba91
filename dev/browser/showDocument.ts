function createElement<TagName extends keyof HTMLElementTagNameMap>(
  tagName: TagName,
  cssText: string,
  ...children: (Node | string)[]
) {
  const element = document.createElement(tagName);
  element.style.cssText = cssText;
  element.append(...children);
  return element;
}

/** Shows `html` in a modal dialog, in place of a system screen. Resolves when the dialog closes. */
export function showDocument(title: string, subject: string, html: string): Promise<void> {
  const frame = createElement('iframe', 'flex:1;border:0');
  frame.title = title;
  frame.setAttribute('sandbox', 'allow-same-origin');
  frame.srcdoc = html;

  const closeButton = createElement(
    'button',
    'min-height:44px;padding:0 16px;font:inherit',
    'Close',
  );
  const heading = createElement(
    'div',
    'flex:1;white-space:pre-line',
    createElement('b', 'display:block', title),
    subject,
  );
  const header = createElement(
    'div',
    'display:flex;align-items:center;gap:12px;padding:12px 16px;background:#EEE',
    heading,
    closeButton,
  );
  const dialog = createElement(
    'dialog',
    'display:flex;flex-direction:column;width:760px;max-width:100%;height:100%;max-height:100%;padding:0;border:0;font:14px Roboto,system-ui',
    header,
    frame,
  );
  dialog.ariaLabel = title;
  closeButton.onclick = () => dialog.close();
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}
