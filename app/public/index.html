<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="Record, collect and connect your taste in films, series, music and books."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FAF7F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141311" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Taste Archive</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#faf7f2, #141311);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      /* Within :where, these give way to a control's own style. */
      :where(:focus-visible) {
        outline: 2px solid light-dark(#1c1a17, #f2ede4);
        outline-offset: 1px;
      }
      :where(:is(input, textarea):focus-visible) {
        outline-width: 1.5px;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Taste Archive needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
