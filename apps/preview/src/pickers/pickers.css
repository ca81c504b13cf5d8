.picker-backdrop {
  position: fixed;
  inset: 0;
  display: flex;
  padding: 16px;
  overflow-y: auto;
  background: rgb(8 10 18 / 60%);
}

.picker {
  box-sizing: border-box;
  width: min(100%, 336px);
  margin: auto;
  padding: 24px 20px 12px;
  border-radius: 28px;
  outline: none;
  background: var(--surface);
  color: var(--text);
  font: 16px var(--font-medium);

  h2 {
    margin: 0 4px 16px;
    color: var(--text-secondary);
    font: 14px var(--font-semibold);
  }
}

:where(.picker) button {
  padding: 0;
  border: 0;
  border-radius: 999px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.picker button {
  &:enabled:hover {
    box-shadow: inset 0 0 0 48px rgb(128 128 128 / 14%);
  }

  &[aria-pressed='true'] {
    background: var(--accent);
    color: var(--on-accent);
  }

  &:disabled {
    opacity: 0.35;
    cursor: default;
  }
}

.picker-actions {
  display: flex;
  justify-content: flex-end;
  margin-top: 12px;

  button {
    height: 48px;
    padding: 0 20px;
    color: var(--accent-text);
    font-family: var(--font-semibold);
  }
}

.time-fields {
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: 48px;

  input {
    flex: 1;
    min-width: 0;
    height: 80px;
    padding: 0;
    border: 0;
    border-radius: 16px;
    outline-color: var(--accent);
    background: var(--surface-raised);
    color: inherit;
    font: inherit;
    text-align: center;
  }

  input[data-active='true'] {
    background: var(--accent-container);
    color: var(--accent-text);
  }

  input::-webkit-inner-spin-button {
    display: none;
  }
}

.time-periods {
  display: grid;
  gap: 4px;
  margin-left: 4px;
  font: 16px var(--font-semibold);

  button {
    width: 52px;
    height: 38px;
    border-radius: 12px;
    background: var(--surface-raised);
  }
}

.clock-dial {
  position: relative;
  width: 248px;
  height: 248px;
  margin: 24px auto 0;
  border-radius: 50%;
  background: radial-gradient(circle, var(--accent) 4px, transparent 5px) var(--surface-raised);

  button {
    position: absolute;
    inset: calc(50% - 19px);
    translate: calc(sin(var(--angle)) * var(--radius)) calc(cos(var(--angle)) * var(--radius) * -1);
  }
}

.clock-hand {
  position: absolute;
  bottom: 50%;
  left: calc(50% - 1px);
  width: 2px;
  height: var(--radius);
  background: var(--accent);
  rotate: var(--angle);
  transform-origin: bottom;
}

.selected-date {
  margin: 0 4px 12px;
  font-size: 32px;
}

.month-header {
  display: flex;
  align-items: center;

  h3 {
    flex: 1;
    margin: 0 4px;
    font: 16px var(--font-semibold);
  }

  button {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
  }
}

.month-grid {
  display: grid;
  grid-template: repeat(7, 42px) / repeat(7, 1fr);

  span {
    place-self: center;
    color: var(--text-secondary);
    font-size: 13px;
  }
}
