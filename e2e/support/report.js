import {
  beginText,
  drawObject,
  endText,
  moveText,
  PDFDocument,
  PDFHexString,
  PDFString,
  scale,
  setFontAndSize,
  showText,
  translate,
} from 'pdf-lib';

// Eight by eight red pixels as JPEG 2000.
const RED_SQUARE =
  '/0//UQAvAAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAADBwEBBwEBBwEB/1IADAAAAAEBAwQEAAH/XAANQEBISFBISFBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAAAhAAH/k8+0CAdfgN+ACACAgICAgICAgID/2Q==';

export const JAPANESE = '決算';

/** Text in a font that the file names but does not hold, as Japanese brokers' reports do. */
function writeJapanese(context, page) {
  const BaseFont = 'HeiseiMin-W3';
  const glyphs = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont,
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 },
  };
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [glyphs],
  };
  const name = page.node.newFontDictionary('Japanese', context.register(context.obj(font)));
  const text = PDFHexString.of(Buffer.from(JAPANESE, 'utf16le').swap16().toString('hex'));
  page.pushOperators(
    beginText(),
    setFontAndSize(name, 24),
    moveText(56, 700),
    showText(text),
    endText(),
  );
}

function drawRedSquare(context, page) {
  const image = context.stream(Buffer.from(RED_SQUARE, 'base64'), {
    Subtype: 'Image',
    Width: 8,
    Height: 8,
    ColorSpace: 'DeviceRGB',
    BitsPerComponent: 8,
    Filter: 'JPXDecode',
  });
  const name = page.node.newXObject('Square', context.register(image));
  page.pushOperators(translate(200, 320), scale(200, 200), drawObject(name));
}

/** A report whose first page needs a character map, and a decoder for the square at its middle. */
export async function makeReport(pages) {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pages; number += 1) {
    pdf.addPage().drawText(`Part ${number}.`, { x: 56, y: 760 });
  }
  writeJapanese(pdf.context, pdf.getPage(0));
  drawRedSquare(pdf.context, pdf.getPage(0));
  return pdf.save();
}
