<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Aside app</title>
    <script type="module" src="/src/frames/app.tsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
