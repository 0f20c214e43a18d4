@tailwind base;
@tailwind components;
@tailwind utilities;

/* Element selectors apply on the web only. */
html {
  color-scheme: light dark;
  background-color: rgb(var(--color-background));
  -webkit-font-smoothing: antialiased;
}

/* The inner ring separates the outline from a fill of the same color. */
body *:focus-visible {
  box-shadow: inset 0 0 0 4px rgb(var(--color-surface));
  outline: 2px solid rgb(var(--color-primary-text));
  outline-offset: -2px;
}

/* Text inputs show focus with the border of their container. */
body input:focus-visible,
body textarea:focus-visible {
  box-shadow: none;
  outline: none;
}

/* Tailwind's reset would otherwise override `placeholderTextColor` with a low-contrast grey. */
body input::placeholder,
body textarea::placeholder {
  color: rgb(var(--color-muted));
}
