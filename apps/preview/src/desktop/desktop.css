.desktop {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: clamp(16px, 4vw, 56px);
  box-sizing: border-box;
  height: 100vh;
  padding: 16px;
  background: radial-gradient(90% 80% at 50% 115%, light-dark(#fbd3a4, #4a2a4c), transparent)
    light-dark(#ede7dc, #090b12);
  color: var(--text);
  font: 15px var(--font-medium);
}

.phone {
  flex: none;
  box-sizing: border-box;
  height: min(100%, 864px);
  padding: 10px;
  border-radius: 54px;
  background: #05060a;
  box-shadow:
    0 0 0 2px #3a4056,
    0 24px 64px rgb(20 12 30 / 35%);

  iframe {
    display: block;
    width: 390px;
    height: 100%;
    border: 0;
    border-radius: 44px;
    background: var(--background);
  }
}

.control-panel {
  display: grid;
  align-content: start;
  gap: 10px;
  width: 320px;
  height: min(100%, 716px);
  overflow-y: auto;

  h1 {
    margin: 0 4px 2px;
    font: 24px var(--font-bold);
  }

  h2 {
    margin: 0;
    color: var(--text-secondary);
    font: 13px var(--font-semibold);
  }

  p {
    margin: 0;
    color: var(--text-secondary);
  }

  header p {
    margin: 0 4px 6px;
  }

  section {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    padding: 16px;
    border-radius: 22px;
    background: var(--surface);
  }

  button,
  input[type='datetime-local'] {
    height: 40px;
    padding: 0 10px;
    border: 0;
    border-radius: 12px;
    background: var(--surface-raised);
    color: inherit;
    font: 14px var(--font-semibold);
  }

  button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    white-space: nowrap;
    cursor: pointer;

    &:enabled:hover {
      box-shadow: inset 0 0 0 40px rgb(128 128 128 / 14%);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }

    &[aria-pressed='true'] {
      background: var(--accent-container);
      color: var(--accent-text);
    }

    &.primary {
      background: var(--accent);
      color: var(--on-accent);
    }

    &.destructive {
      color: var(--error);
    }
  }

  .current-time {
    margin-bottom: 4px;
    color: var(--text);
    font-size: 26px;
    letter-spacing: -0.02em;
  }

  .next-ring {
    font-size: 13px;
    text-align: center;
  }
}

.control-row {
  display: flex;
  gap: 6px;

  > button {
    flex: 1;
  }

  > input {
    min-width: 0;
  }
}

.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  cursor: pointer;

  input {
    appearance: none;
    width: 40px;
    height: 24px;
    margin: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--text-secondary) 6px, transparent 7px) left / 24px no-repeat
      var(--surface-raised);
    transition: background-position 150ms;
    cursor: inherit;
  }

  input:checked {
    background: radial-gradient(circle, var(--on-accent) 8px, transparent 9px) right / 24px no-repeat var(--accent);
  }
}
