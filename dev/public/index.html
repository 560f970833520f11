<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Netlane</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The transform makes the body the containing block of sheets and dialogs. */
      body {
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      .notification {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 10000;
        padding: 12px 16px;
        border: 0;
        border-radius: 18px;
        background: #2c2c2e;
        color: #fff;
        font: 14px/20px system-ui;
        text-align: left;
        white-space: pre-line;
      }
      .notification::first-line {
        font-weight: 700;
      }
      @media (min-width: 600px) and (pointer: fine) {
        html {
          width: 390px;
          margin: 0 auto;
        }
        body {
          outline: 1px solid #8884;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
