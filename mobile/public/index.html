<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#C5E1A5" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/192.png" />
    <title>Supply Teacher Jobs</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #dcedc8;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Supply Teacher Jobs needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
