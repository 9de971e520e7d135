import { useStore } from 'zustand';

import type { PreviewOptions } from './previewOptions';
import type { OpenDialog, PreviewStore } from './previewStore';
import './systemAlert.css';

function formatStatusBarTime({ now, timeZone, hour24 }: PreviewOptions): string {
  return new Date(now ?? Date.now())
    .toLocaleTimeString('en-GB', {
      timeZone,
      hour: hour24 ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: hour24 ? 'h23' : 'h12',
    })
    .replace(/\s[ap]m$/, '');
}

function showModal(element: HTMLDialogElement | null) {
  element?.showModal();
  element?.focus();
}

function SystemAlert({ dialog }: { dialog: OpenDialog }) {
  return (
    <dialog
      ref={showModal}
      role="alertdialog"
      tabIndex={-1}
      className="system-alert"
      aria-labelledby="alert-title"
      aria-describedby={dialog.message ? 'alert-message' : undefined}
      onCancel={(event) => {
        event.preventDefault();
        dialog.close(null);
      }}
    >
      <h2 id="alert-title">{dialog.title}</h2>
      {dialog.message && <p id="alert-message">{dialog.message}</p>}
      <div className="system-alert-buttons">
        {dialog.actions.map((action, actionIndex) => (
          <button
            key={action.id}
            className={action.isDestructive ? 'destructive' : undefined}
            onClick={() => dialog.close(actionIndex)}
          >
            {action.label}
          </button>
        ))}
        <button className="cancel" onClick={() => dialog.close(null)}>
          {dialog.cancelLabel ?? 'Cancel'}
        </button>
      </div>
    </dialog>
  );
}

/** What a phone's operating system draws above the app. */
export function SystemOverlay({ store }: { store: PreviewStore }) {
  const { options, toast, dialogs } = useStore(store);

  return (
    <div className="system-overlay">
      <div className="status-bar" aria-hidden data-time={formatStatusBarTime(options)} />
      <div className="home-indicator" />
      {toast && (
        <div role="status" className={`toast ${toast.kind}`}>
          {toast.title}
        </div>
      )}
      {dialogs[0] && <SystemAlert dialog={dialogs[0]} />}
    </div>
  );
}
