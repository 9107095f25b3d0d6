<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* A swipe to the right would otherwise go back in history instead of moving a pager. */
      html,
      body {
        overscroll-behavior-x: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The splash colour, until the app draws. */
      #root:empty {
        background: #0a1834;
      }
    </style>
  </head>
  <body>
    <noscript>Chalkline needs JavaScript to show scores.</noscript>
    <div id="root"></div>
  </body>
</html>
