<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Virtual tour</title>
    <link rel="stylesheet" href="pannellum.css" />
    <style>
      body {
        margin: 0;
      }
      #panorama {
        position: fixed;
        inset: 0;
        background: #111827;
      }
    </style>
  </head>
  <body>
    <div id="panorama"></div>
    <script src="pannellum.js"></script>
    <script src="panorama.web.js"></script>
  </body>
</html>
