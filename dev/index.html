<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Glidecue</title>
    <link rel="stylesheet" href="./preview.css" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <aside id="panel"></aside>
    <script type="module" src="./index.tsx"></script>
  </body>
</html>
