<!doctype html>
<html lang="tr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Verkaç</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      body > div * {
        scrollbar-width: none;
      }
      /* A FlashList inside display:none measures nothing and mounts every row. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #panel {
        display: none;
      }
      @media (min-width: 820px) {
        html {
          display: grid;
          place-items: center;
          background: #1a1a1a;
        }
        body {
          position: relative;
          width: 390px;
          height: min(844px, 100vh - 32px);
          margin-right: 392px;
        }
        /* The transform makes each element the containing block of its fixed-position modals. */
        body > div {
          position: absolute;
          inset: 0;
          overflow: hidden;
          border-radius: 24px;
          transform: translateZ(0);
          pointer-events: none;
        }
        body > div > * {
          pointer-events: auto;
        }
        #root {
          background: #000;
          box-shadow: 0 0 0 1px #3a3a3a;
          box-sizing: border-box;
          padding: 12px 0 8px;
        }
        #panel {
          display: block;
          position: absolute;
          inset: 0 auto 0 422px;
          width: 360px;
          overflow: auto;
          color: #ccc;
          font:
            13px/18px Inter-Regular,
            sans-serif;
        }
        #panel h2 {
          margin: 12px 0 8px;
          color: #f2f2f2;
          font:
            17px/22px Inter-SemiBold,
            sans-serif;
        }
        #panel b {
          color: #f2f2f2;
          font: inherit;
          font-family: Inter-SemiBold, sans-serif;
          user-select: all;
        }
        #panel a {
          color: #c9f24b;
        }
        #panel p {
          margin: 4px 0;
          overflow-wrap: anywhere;
        }
        #mailbox p {
          white-space: pre-wrap;
        }
        #panel article,
        #accounts {
          margin-top: 8px;
          padding: 12px;
          border-radius: 12px;
          background: #111;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="panel" lang="en">
      <h2>Sample accounts</h2>
      <p>
        Sign in with one of these, or with any new address. The code arrives in
        the mailbox below.
      </p>
      <div id="accounts"></div>
      <h2>Mailbox</h2>
      <div id="mailbox"></div>
    </aside>
    <script src="%BUNDLE_PATH%"></script>
  </body>
</html>
