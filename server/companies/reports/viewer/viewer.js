import { addZoom } from './zoom.js';

const { document, location, parent, ReactNativeWebView } = globalThis;
const ANSWER_WITHIN_MS = 8000;
// pdf.js keeps about ten pages drawn, so at four bytes a pixel this bounds them near 80 MB. Past
// it, the part on screen is drawn again at full sharpness.
const MOST_PIXELS_A_PAGE = 2 ** 21;

const element = (id) => document.getElementById(id);
const inPdfjs = (path) => new URL(`pdfjs/${path}`, location.href).href;

/** The app shows the failure, and offers to try again with a new ticket. */
function reportFailure() {
  element('opening').textContent = 'This report could not be shown.';
  if (ReactNativeWebView) ReactNativeWebView.postMessage('report failed');
  else parent.postMessage('report failed', location.origin);
}

async function download() {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), ANSWER_WITHIN_MS);
  const ticket = encodeURIComponent(location.hash.slice(1));
  const response = await fetch(`pdf?ticket=${ticket}`, { signal: patience.signal });
  clearTimeout(timer);
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return response.arrayBuffer();
}

async function loadPdfjs() {
  // The viewer components find the engine as a global, so it loads first.
  const engine = await import(inPdfjs('legacy/build/pdf.min.mjs'));
  engine.GlobalWorkerOptions.workerSrc = inPdfjs('legacy/build/pdf.worker.min.mjs');
  return { ...engine, ...(await import(inPdfjs('legacy/web/pdf_viewer.mjs'))) };
}

function show(pdf, pdfjs) {
  const eventBus = new pdfjs.EventBus();
  const linkService = new pdfjs.PDFLinkService({ eventBus });
  linkService.externalLinkEnabled = false;
  const viewer = new pdfjs.PDFViewer({
    container: element('pages'),
    eventBus,
    linkService,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    annotationEditorMode: pdfjs.AnnotationEditorType.DISABLE,
    enableAutoLinking: false,
    removePageBorders: true,
    maxCanvasPixels: MOST_PIXELS_A_PAGE,
  });
  const showPlace = () =>
    (element('place').value = `${viewer.currentPageNumber} / ${pdf.numPages}`);

  eventBus.on('pagechanging', showPlace);
  eventBus.on('pagesinit', () => {
    element('opening').hidden = true;
    element('tools').hidden = false;
    showPlace();
    addZoom(viewer, pdfjs);
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  return viewer.pagesPromise;
}

async function open() {
  document.documentElement.classList.toggle('dark', location.search === '?dark');
  const [data, pdfjs] = await Promise.all([download(), loadPdfjs()]);
  const pdf = await pdfjs.getDocument({
    data,
    cMapUrl: inPdfjs('cmaps/'),
    standardFontDataUrl: inPdfjs('standard_fonts/'),
    iccUrl: inPdfjs('iccs/'),
    wasmUrl: inPdfjs('wasm/'),
    isEvalSupported: false,
  }).promise;
  await show(pdf, pdfjs);
}

open().catch(reportFailure);
