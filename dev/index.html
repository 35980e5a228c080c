<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jiazi preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Manrope-Medium;
        src: url(/fonts/Manrope-Medium.ttf);
      }
      @font-face {
        font-family: Manrope-Bold;
        src: url(/fonts/Manrope-Bold.ttf);
      }
      @font-face {
        font-family: Manrope-ExtraBold;
        src: url(/fonts/Manrope-ExtraBold.ttf);
      }
      @font-face {
        font-family: NotoSerifSC-SemiBold;
        src: url(/fonts/NotoSerifSC-SemiBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #cfc6b8;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        font-family: Manrope-Medium;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="splash">Building the preview…</div>
    <div id="root"></div>
    <!-- The web build of zustand uses import.meta, which only a module script can parse. -->
    <script type="module" src="/dev/browser.bundle?platform=web&dev=true"></script>
  </body>
</html>
