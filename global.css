@tailwind base;
@tailwind components;
@tailwind utilities;

/* Element selectors apply on the web only. */
html {
  color-scheme: light dark;
  background-color: rgb(var(--color-background));
  -webkit-font-smoothing: antialiased;
}

body *:focus-visible {
  outline: 2px solid rgb(var(--color-primary-text));
  outline-offset: -2px;
}

/* Text inputs show focus with the border of their container. */
body input:focus-visible,
body textarea:focus-visible {
  outline: none;
}

/* Tailwind's reset would otherwise override `placeholderTextColor` with a low-contrast grey. */
body input::placeholder,
body textarea::placeholder {
  color: rgb(var(--color-muted));
}
