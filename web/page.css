/* Families are named as the files are, which is how the phones name them. */
@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Regular';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf');
  font-weight: 400;
  font-display: swap;
}

@font-face {
  font-family: 'AtkinsonHyperlegibleNext-Bold';
  src: url('../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf');
  font-weight: 700;
  font-display: swap;
}

@font-face {
  font-family: 'AtkinsonHyperlegibleMono-Bold';
  src: url('../assets/fonts/AtkinsonHyperlegibleMono-Bold.ttf');
  font-weight: 700;
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* The theme's page and ink, for the moment before the app draws. */
body {
  overflow: hidden;
  background: #faf4e8;
  color: var(--ink);
  --ink: #2a2118;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #191511;
    --ink: #f6eddc;
  }
}

#root {
  display: flex;
  flex-direction: column;
}

/* The app replaces this message, so it appears only if the app never runs. */
#not-started {
  max-width: 30em;
  margin: 0 auto;
  padding: 1em;
  font:
    1.25rem/1.4 system-ui,
    sans-serif;
  animation: wait 8s step-end;
}

@keyframes wait {
  from {
    visibility: hidden;
  }
}

/* The gap keeps the ring apart from a filled button. `!important` beats react-native-web's resets. */
:focus-visible {
  outline: 3px solid var(--ink) !important;
  outline-offset: 2px;
}

/* Headings take focus only to tell a screen reader where it is. */
[tabindex='-1']:focus {
  outline: none !important;
}
