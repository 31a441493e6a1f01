<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#0A3D6B" />
    <meta name="color-scheme" content="light dark" />
    <title>Water Tanker</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0a3d6b;
      }
      #root {
        display: flex;
      }
      #failed {
        margin: auto;
        font: 600 20px system-ui;
      }
      #failed a {
        display: block;
        padding: 16px;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="failed" hidden>
        <a href="">Try again · <span lang="ur">دوبارہ کوشش کریں</span></a>
      </p>
    </div>
    <script type="module" src="./index.web.tsx"></script>
  </body>
</html>
