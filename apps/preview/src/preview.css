/* The preview's own colours and type, from LOOK.md. The app does not read them. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f7f3ec, #0e111a);
  --surface: light-dark(#ffffff, #1a1f2e);
  --surface-raised: light-dark(#ede7dc, #272e42);
  --text: light-dark(#1b1d26, #f3f0e9);
  --text-secondary: light-dark(#585e6e, #a9b0c2);
  --accent: light-dark(#ffab3d, #ffb454);
  --on-accent: #2a1700;
  --accent-text: light-dark(#8f4400, #ffb454);
  --accent-container: light-dark(#ffebcf, #3a2c1a);
  --error: light-dark(#a8231b, #ffb4ab);
  --font-regular: Figtree_400Regular, sans-serif;
  --font-medium: Figtree_500Medium, sans-serif;
  --font-semibold: Figtree_600SemiBold, sans-serif;
  --font-bold: Figtree_700Bold, sans-serif;
}

body {
  background: var(--background);
}

.start-error {
  max-width: 520px;
  margin: auto;
  padding: 24px;
  color: var(--text-secondary);
  font: 17px / 1.5 var(--font-regular);
  overflow-wrap: anywhere;

  h1 {
    margin: 0;
    color: var(--text);
    font: 28px var(--font-bold);
  }
}
