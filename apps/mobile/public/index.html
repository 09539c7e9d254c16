<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Focus Timer Invoicing</title>
    <meta name="description" content="Focus on the work. Bill every hour." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F4EF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141210" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-square.png" />
    <script src="/install-service-worker.js" defer></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f4ef, #141210);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Focus Timer Invoicing needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
