const { document, location, devicePixelRatio, IntersectionObserver } = globalThis;
const WIDEST_CANVAS = 2000;
const main = document.querySelector('main');
const status = document.querySelector('p');

/** Draws a page only while it is near the screen, since a phone has little memory for canvases. */
function addPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = main.appendChild(document.createElement('canvas'));
  canvas.style.aspectRatio = `${width} / ${height}`;
  let drawing;
  const redraw = (entries) => {
    drawing?.cancel();
    const near = entries.at(-1).isIntersecting;
    const pixels = Math.min(canvas.clientWidth * devicePixelRatio * 2, WIDEST_CANVAS);
    const viewport = page.getViewport({ scale: pixels / width });
    canvas.width = near ? viewport.width : 1;
    canvas.height = near ? viewport.height : 1;
    if (!near) return;
    drawing = page.render({ canvas, viewport });
    // The canvas's own text is what a screen reader reads.
    drawing.promise
      .then(() => page.getTextContent())
      .then(({ items }) => (canvas.textContent = items.map((item) => item.str).join(' ')))
      .catch((error) => error.name === 'RenderingCancelledException' || showFailure());
  };
  new IntersectionObserver(redraw, { root: document, rootMargin: '100% 0px' }).observe(canvas);
}

function showFailure() {
  status.textContent = 'This report could not be shown. Go back and open it again.';
  main.prepend(status);
}

async function open() {
  const { getDocument, GlobalWorkerOptions } = await import(new URL('pdf.js', location.href));
  GlobalWorkerOptions.workerSrc = 'worker.js';
  const url = `pdf?ticket=${encodeURIComponent(location.hash.slice(1))}`;
  const pdf = await getDocument({ url, isEvalSupported: false }).promise;
  status.remove();
  for (let number = 1; number <= pdf.numPages; number += 1) addPage(await pdf.getPage(number));
}

open().catch(showFailure);
