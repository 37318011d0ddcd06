<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Only the app's own origin. blob: and data: are photos and PDFs that it made itself. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; font-src 'self' data:; connect-src 'self' blob:; frame-src blob:; object-src blob:; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF4E8" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#191511" media="(prefers-color-scheme: dark)" />
    <title>Home Guide</title>
    <link rel="icon" href="../assets/icon.svg" />
    <link rel="apple-touch-icon" href="icon-192.png" vite-ignore />
    <link
      rel="preload"
      as="font"
      href="../assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf"
      crossorigin
    />
    <link
      rel="preload"
      as="font"
      href="../assets/fonts/AtkinsonHyperlegibleNext-Bold.ttf"
      crossorigin
    />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="../index.web.ts"></script>
  </head>
  <body>
    <div id="root">
      <main id="not-started">
        Home Guide has not started yet. Check your connection, then reload this page. If that does
        not help, turn on JavaScript or try a newer browser.
      </main>
    </div>
  </body>
</html>
