<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
    <title>Patiowright preview</title>
  </head>
  <body>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
