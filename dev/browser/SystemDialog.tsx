import type { ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

interface SystemDialogProps {
  title: string;
  children: ReactNode;
  /** Receives the `value` of the button that closed the dialog, or an empty string after Escape. */
  onClose: (returnValue: string) => void;
}

function openModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Stands in for a dialog that the operating system or another app would present. */
export function SystemDialog({ title, children, onClose }: SystemDialogProps): ReactElement {
  return (
    <dialog
      ref={openModal}
      className="system-dialog"
      aria-label={title}
      onClose={(event) => onClose(event.currentTarget.returnValue)}
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
      </form>
    </dialog>
  );
}

/** Resolves when the user closes the dialog. */
export async function showSystemDialog(title: string, content: ReactNode): Promise<void> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  await new Promise((resolve) => {
    root.render(
      <SystemDialog title={title} onClose={resolve}>
        {content}
        <footer>
          <button>Close</button>
        </footer>
      </SystemDialog>,
    );
  });
  root.unmount();
  container.remove();
}
