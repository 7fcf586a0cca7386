<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#c8d2cf, #050b0c);
      }
      /* The transform confines modals, which are fixed, to the phone-width column. */
      body {
        max-width: 430px;
        margin: 0 auto;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      /* A covered screen keeps its layout and scroll position, as it does on a phone. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      [role="heading"]:focus {
        outline: none;
      }
      #announcer {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      #dev-panel {
        position: absolute;
        top: 16px;
        left: calc(100% + 24px);
        width: 200px;
        font: 14px system-ui;
      }
      #dev-panel button {
        width: 100%;
        margin-top: 8px;
        padding: 8px;
      }
      @media (max-width: 899px) {
        #dev-panel {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root" role="main"></div>
    <div id="announcer" role="status"></div>
  </body>
</html>
