<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2E6A12" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1F4410" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A swipe turns the step, and must not also go back in the browser. */
        overscroll-behavior: none;
      }
      /* The themes' own backgrounds, so that nothing flashes before the app draws. */
      html {
        background: #f6f9ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #11150e;
        }
      }
      /* Each screen scrolls by itself. */
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Forkspin needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
