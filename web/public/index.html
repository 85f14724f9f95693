<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Maintenance, attendance and patrols for buildings and their crews." />
    <meta name="theme-color" content="#F2F2F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141210" media="(prefers-color-scheme: dark)" />
    <title>Keyround</title>
    <link rel="icon" href="/favicon.ico" sizes="48x48" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/full-180.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f2f2f7;
        color: #1c1917;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/favicon.svg') center / 80px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #141210;
          color: #fafaf9;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Keyround needs JavaScript. <span lang="es">Keyround necesita JavaScript.</span></noscript>
    <div id="root"></div>
  </body>
</html>
