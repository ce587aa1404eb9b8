<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../../assets/logo.svg" />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./phone/phone.css" />
    <title>Patiowright</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
