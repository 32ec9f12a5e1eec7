import { useEffect, useRef } from 'react';

const FILL = { flex: 1, border: 0 };

export function PdfView({ url, title, onFailure }) {
  const frame = useRef(null);
  useEffect(() => {
    const listen = ({ source, data }) =>
      source === frame.current?.contentWindow && data === 'report failed' && onFailure();
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onFailure]);

  // A frame has no error event: it loads the browser's or the server's error page instead.
  const checkPage = () => frame.current.contentDocument?.getElementById('pages') || onFailure();
  return <iframe ref={frame} title={title} src={url} onLoad={checkPage} style={FILL} />;
}

/** A browser saves the file, for the user to send or open elsewhere. */
export async function sharePdf({ url, name }) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

export function forgetSharedPdfs() {}
