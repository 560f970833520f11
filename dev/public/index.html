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
