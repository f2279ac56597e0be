<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="" />
    <title>%WEB_TITLE%</title>
    <script>
      // Wears the saved mood before the app has loaded. systemBars.web.ts keeps it.
      document.documentElement.style.cssText =
        localStorage.getItem('page-style') ?? '';
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: var(--paper);
        caret-color: var(--accent);
        scrollbar-color: var(--rule) transparent;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      ::selection {
        color: var(--on-accent);
        background: var(--accent);
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
