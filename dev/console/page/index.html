<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dialtide console</title>
    <link rel="icon" href="/assets/logo.svg" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <script type="module" src="/index.js"></script>
  </body>
</html>
