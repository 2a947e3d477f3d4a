<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- After a stream error, Firestore's browser SDK requests an image from a public host. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:" />
    <title>Dialtide</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url('/assets/assets/fonts/Inter-Regular.ttf');
      }
      @font-face {
        font-family: Inter-Medium;
        src: url('/assets/assets/fonts/Inter-Medium.ttf');
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url('/assets/assets/fonts/Inter-SemiBold.ttf');
      }
      @font-face {
        font-family: Inter-Bold;
        src: url('/assets/assets/fonts/Inter-Bold.ttf');
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }

      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }

      /* The remaining rules make browser controls render as their phone counterparts do. */
      * {
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
        text-rendering: geometricPrecision;
      }
      /* A covered screen keeps its layout. FlashList would render every row if rows measured 0. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) {
        width: 50px !important;
        height: 30px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 15px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        top: 2px;
        width: 26px !important;
        height: 26px !important;
        margin-left: 2px !important;
        background: white !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        margin-left: -28px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/browser/index.bundle?platform=web"></script>
  </body>
</html>
