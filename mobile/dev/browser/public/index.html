<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <title>Wend</title>
    <style>
      html {
        height: 100%;
        background: #3a403d;
      }
      /* A phone-sized frame. The transform makes it contain dialogs too. */
      body {
        height: 100%;
        max-width: 430px;
        max-height: 932px;
        margin: 0 auto;
        overflow: clip;
        transform: translate(0);
      }
      /* A text field's own frame shows the focus. */
      input,
      textarea {
        outline: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* The part of MapLibre's stylesheet that the preview needs. */
      .maplibregl-canvas,
      .maplibregl-marker {
        position: absolute;
        top: 0;
        left: 0;
        touch-action: none;
      }
      /* Without a filter, Chromium's software compositor crops the wrong edge of a partly covered canvas. */
      .maplibregl-canvas {
        filter: blur(0);
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      div:has(+ input[role='switch']:checked) {
        background-color: #fff !important;
      }
      /* A phone draws neither focus rings nor permanent scroll bars. */
      * {
        outline: none;
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
