<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
    <title>Research report</title>
    <style>
      body {
        margin: 0;
        background: #52565e;
        color: #fff;
        font:
          16px system-ui,
          sans-serif;
      }
      main {
        max-width: 900px;
        margin: auto;
        padding: 8px;
      }
      p {
        margin: 48px 16px;
        text-align: center;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 8px;
        background: #fff;
      }
    </style>
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <main><p role="status">Opening the report…</p></main>
  </body>
</html>
