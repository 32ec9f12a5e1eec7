<!doctype html>
<html lang="en" dir="ltr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Research report</title>
    <link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="pages" role="main" aria-label="Pages" tabindex="0"><div class="pdfViewer"></div></div>
    <p id="opening" role="status">Opening the report…</p>
    <nav id="tools" aria-label="Zoom and page" hidden>
      <button id="out" aria-label="Zoom out">−</button>
      <output id="place" aria-label="Page"></output>
      <button id="in" aria-label="Zoom in">+</button>
    </nav>
  </body>
</html>
