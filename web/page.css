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
  color: #2a2118;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #191511;
    color: #f6eddc;
  }
}

#root {
  display: flex;
  flex-direction: column;
}
