const DIALOG_STYLE = [
  'width: min(360px, 90vw)',
  'margin: auto',
  'padding: 16px',
  'box-sizing: border-box',
  'border: 0',
  'border-radius: 16px',
  'color-scheme: light dark',
  'font: 15px system-ui',
  'overflow-wrap: anywhere',
  'box-shadow: 0 0 0 100vmax #0008',
].join(';');

const BUTTON_STYLE = [
  'display: block',
  'width: 100%',
  'min-height: 44px',
  'margin-top: 6px',
  'border: 1px solid #8886',
  'border-radius: 8px',
  'background: none',
  'font: inherit',
].join(';');

export function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.style.cssText = BUTTON_STYLE;
  button.onclick = onClick;
  return button;
}

/** A plain DOM dialog that stands in for a screen of Android's own. */
export interface SystemDialog {
  setContent: (title: string, message: string, children: Node[]) => void;
  closeDialog: (result?: string) => void;
  /** Resolves to an empty string when the dialog is dismissed. */
  result: Promise<string>;
}

export function openSystemDialog(): SystemDialog {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.style.cssText = DIALOG_STYLE;
  dialog.showModal();
  return {
    setContent(title, message, children) {
      const heading = Object.assign(document.createElement('strong'), { textContent: title });
      const paragraph = Object.assign(document.createElement('p'), { textContent: message });
      dialog.replaceChildren(
        heading,
        paragraph,
        ...children,
        createButton('Cancel', () => dialog.close()),
      );
    },
    closeDialog: (result) => dialog.close(result),
    result: new Promise((resolve) => {
      dialog.onclose = () => {
        dialog.remove();
        resolve(dialog.returnValue);
      };
    }),
  };
}
