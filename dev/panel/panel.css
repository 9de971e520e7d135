.preview-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: light-dark(#e6e7ee, #14151b);

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 10px solid light-dark(#14151a, #33353f);
    border-radius: 54px;
    box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
  }
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 372px;
  height: min(864px, 100vh - 20px);
  overflow-y: auto;
  font-size: 14px;

  header {
    padding: 12px 4px 4px;
  }

  h1 {
    margin: 0 0 4px;
    font-size: 21px;
  }

  h2 {
    margin: 0;
    font-size: 15px;
  }

  section {
    display: grid;
    gap: 10px;
    padding: 16px;
    border-radius: 18px;
    background: var(--surface);
  }

  label,
  .shared-file {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
    overflow-wrap: anywhere;
  }

  button,
  select,
  input[type='datetime-local'] {
    flex: none;
    box-sizing: border-box;
    height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--background);
    color: inherit;
    font-size: 13px;
  }

  select,
  input[type='datetime-local'] {
    width: 190px;
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }

  button {
    color: var(--accent);
    font-weight: 600;
    cursor: pointer;
  }

  pre {
    max-height: 140px;
    margin: 0;
    padding: 10px;
    overflow: auto;
    border-radius: 8px;
    background: var(--background);
    font-size: 12px;
    white-space: pre-wrap;
  }

  .button-row {
    display: flex;
    gap: 8px;
  }

  .hint {
    margin: 0;
    color: var(--secondary-text);
    font-size: 13px;
  }
}
