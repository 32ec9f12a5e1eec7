const { document, ResizeObserver } = globalThis;
const STEP = 1.5;
const MOST = 8;
// A wide window shows the page at a reading width, not stretched across it.
const WIDEST_FIT = 1.25;
const REDRAW_AFTER_MS = 200;

/** Zooms between the fitted page and eight times it: by pinch, Ctrl and wheel, or the two buttons. */
export function addZoom(viewer, { TouchManager }) {
  const { container } = viewer;
  const [zoomOut, zoomIn] = ['out', 'in'].map((id) => document.getElementById(id));
  let fitted;
  let times = 1;

  function zoomBy(factor, origin = [container.clientWidth / 2, container.clientHeight / 2]) {
    times = Math.min(Math.max(times * factor, 1), MOST);
    const scaleFactor = (fitted * times) / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_AFTER_MS });
    [zoomOut.disabled, zoomIn.disabled] = [times === 1, times === MOST];
  }

  function fit() {
    viewer.currentScaleValue = 'page-width';
    fitted = Math.min(viewer.currentScale, WIDEST_FIT);
    viewer.currentScale = fitted * times;
  }

  // A screen that is covered has no width, and keeps its zoom until it shows again.
  let width;
  new ResizeObserver(() => {
    if (!container.offsetWidth || container.offsetWidth === width) return;
    width = container.offsetWidth;
    fit();
  }).observe(container);

  zoomOut.disabled = true;
  zoomOut.addEventListener('click', () => zoomBy(1 / STEP));
  zoomIn.addEventListener('click', () => zoomBy(STEP));

  // A pinch is reported in screen coordinates, which say nothing of where this frame is.
  let between;
  const notePinch = ({ touches: [a, b = a] }) =>
    (between = [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2]);
  container.addEventListener('touchmove', notePinch, { capture: true, passive: true });
  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: (_origin, before, now) => zoomBy(now / before, between),
  });

  const zoomByWheel = (event) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomBy(Math.exp(-event.deltaY / 200), [event.clientX, event.clientY]);
  };
  container.addEventListener('wheel', zoomByWheel, { passive: false });
}
