.system-alert {
  width: 280px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 16px;
  outline: 0;
  background: var(--surface);
  color: var(--text);
  text-align: center;
  overflow-wrap: anywhere;
  pointer-events: auto;

  &::backdrop {
    background: rgb(0 0 0 / 45%);
  }

  h2 {
    margin: 0 16px;
    font-size: 17px;
    font-weight: 600;
  }

  p {
    margin: 6px 16px 0;
    font-size: 13px;
    line-height: 18px;
    white-space: pre-line;
  }
}

.system-alert-buttons {
  display: grid;
  margin-top: 18px;

  button {
    min-height: 46px;
    border: 0;
    border-top: 1px solid var(--border);
    background: none;
    color: var(--accent);
    font-size: 17px;
    cursor: pointer;
  }

  button:active {
    background: var(--border);
  }

  .destructive {
    color: var(--danger);
  }

  .cancel {
    font-weight: 600;
  }
}
