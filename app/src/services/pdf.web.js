const FILL = { flex: 1, border: 0 };

export function PdfView({ url, title }) {
  return <iframe title={title} src={url} style={FILL} />;
}

export async function sharePdf({ url, name }) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
