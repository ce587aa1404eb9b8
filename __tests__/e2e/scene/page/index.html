<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="stylesheet" href="../../../../dev/preview/fonts.css" />
    <link rel="stylesheet" href="../../../../dev/preview/phone/phone.css" />
    <title>KitchenView</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
