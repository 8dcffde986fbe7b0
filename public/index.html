<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark light" />
    <title>Madang</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-maskable.png" />
    <style>
      /* React Native for Web fills the window, and its scroll views do the scrolling. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Browsers break Korean and Japanese inside words by default. */
      html:lang(ko) {
        word-break: keep-all;
      }
      html:lang(ja) {
        word-break: auto-phrase;
      }
      textarea::placeholder {
        overflow: hidden;
        text-overflow: ellipsis;
        white-space: nowrap;
      }
      /* Only screen readers present this live region. */
      #announcements {
        position: fixed;
        top: 0;
        clip-path: inset(50%);
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Madang needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>
