:root {
  color-scheme: light dark;
  --background: light-dark(#f4f4f8, #0b0c10);
  --surface: light-dark(#ffffff, #22242d);
  --border: light-dark(#e2e3ea, #363945);
  --text: light-dark(#14151a, #f3f4f8);
  --secondary-text: light-dark(#5f6372, #a0a4b3);
  --accent: light-dark(#4549d0, #a3a8ff);
  --danger: light-dark(#c22f2f, #ff8a80);
  --success: light-dark(#0b7552, #6fe0b1);
}

body {
  background: var(--background);
  color: var(--text);
}

body * {
  font-family:
    Inter,
    -apple-system,
    system-ui,
    sans-serif !important;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

/*
 * A covered screen keeps its size on a phone. React Navigation hides it with `display: none` here,
 * and a list that then measures zero-height rows renders all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none !important;
  opacity: 0;
}

[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

.picker-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

:has(> .picker-input:active) {
  opacity: 0.6;
}

:has(> .picker-input:focus-visible:not(:hover)) {
  border-radius: 8px;
  outline: 2px solid var(--accent);
}

.startup-notice {
  margin: auto;
  padding: 32px;
  text-align: center;
  line-height: 1.4;

  h1 {
    font-size: 21px;
  }
}

.system-overlay {
  position: fixed;
  inset: 0;
  z-index: 2147483647;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 0 32px;
  font-size: 15px;
  font-weight: 600;

  &::before {
    content: attr(data-time);
  }

  &::after {
    content: '';
    width: 22px;
    height: 10px;
    border-radius: 3px;
    background: var(--text);
    outline: 1px solid var(--secondary-text);
    outline-offset: 1px;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
}

.toast {
  position: absolute;
  inset: 52px 0 auto;
  width: fit-content;
  max-width: 72%;
  margin: auto;
  padding: 13px 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 6px 24px rgb(0 0 0 / 22%);
  font-size: 15px;
  font-weight: 600;

  &::before {
    content: '✓' / '';
    margin-right: 8px;
    color: var(--success);
  }

  &.error::before {
    content: '!' / '';
    color: var(--danger);
  }
}

/* Expo's Fast Refresh badge would cover the tab bar. */
.__expo_fast_refresh {
  display: none !important;
}
