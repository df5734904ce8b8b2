<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Boxline</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p class="loading">Bundling Boxline…</p></div>
    <script defer src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
