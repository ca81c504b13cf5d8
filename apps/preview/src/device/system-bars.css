:root {
  --insets: 44px 0 24px;
  --status-bar-height: 44px;

  @media (orientation: landscape) {
    --insets: 24px 44px;
    --status-bar-height: 24px;
  }
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context measures those values as the padding of a
 * hidden element, so that padding is overridden.
 */
body > [style*='safe-area-inset-top'] {
  padding: var(--insets) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 8px;
  height: var(--status-bar-height);
  padding: 0 28px;
  font: 15px var(--font-semibold);

  &::before {
    content: attr(data-time);
    flex: 1;
  }
}

.home-indicator {
  position: absolute;
  bottom: 9px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
  background: currentColor;
  opacity: 0.7;
}
