<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorsill control panel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="panel.css" />
    <script type="importmap">
      { "imports": { "lit-html": "/lit-html/lit-html.js" } }
    </script>
    <script type="module" src="panel.js"></script>
  </head>
  <body></body>
</html>
