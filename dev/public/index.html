<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Footfall preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
