<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    %POLICY%
    <title>The browser device, with no screens</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./page.ts"></script>
  </head>
  <body></body>
</html>
