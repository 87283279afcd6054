import { useEffect, useRef, useState } from 'react';
import { palette, SHADOW } from '@/helpers/theme';
import { Spinner } from './EmptyState';
import { Body } from './Screen';
import PdfFailed from './PdfFailed';
import Zoom from './Zoom';

// Phones' browsers show a framed PDF's first page or nothing, so pdf.js draws it. The build copies that beside the app.
const PDFJS = '/app/pdfjs/';
const MOST_PIXELS = 8_000_000; // Safari refuses a canvas of twice this.
const WIDEST = 900;
const MARGIN = 8;

async function openPdf(url) {
  const pdfjs = await import(/* @metro-ignore */ `${PDFJS}pdf.min.js`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS}pdf.worker.min.js`;
  const folders = { standardFontDataUrl: `${PDFJS}standard_fonts/`, wasmUrl: `${PDFJS}wasm/` };
  return pdfjs.getDocument({ url, isEvalSupported: false, ...folders }).promise;
}

/** Not `getTextContent()`, which loops over a stream in a way that Safari cannot. */
async function wordsOn(page) {
  const reader = page.streamTextContent().getReader();
  const words = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read())
    words.push(...chunk.value.items.map((item) => item.str));
  return words.join(' ');
}

/** Only pages near the screen hold a picture, so a long document does not run a phone out of memory. */
function Page({ pdf, number, width }) {
  const box = useRef();
  const [near, setNear] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(1 / Math.SQRT2);
  const [words, setWords] = useState();

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => setNear(entries.at(-1).isIntersecting));
    observer.observe(box.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    if (!near) return undefined;
    const canvas = Object.assign(document.createElement('canvas'), {
      style: 'position:absolute;width:100%;height:100%',
    });
    box.current.append(canvas);
    async function draw() {
      const page = await pdf.getPage(number);
      const size = page.getViewport({ scale: 1 });
      setAspectRatio(size.width / size.height);
      const sharpest = Math.sqrt(MOST_PIXELS / (size.width * size.height));
      const viewport = page.getViewport({ scale: Math.min(sharpest, (width * devicePixelRatio) / size.width) });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      await page.render({ canvas, viewport }).promise;
      setWords(await wordsOn(page));
    }
    draw().catch((error) => pdf.loadingTask.destroyed || console.warn(error));
    return () => canvas.remove();
  }, [pdf, number, width, near]);

  return (
    <section ref={box} aria-label={`Page ${number} of ${pdf.numPages}`} style={{ ...styles.page, width, aspectRatio }}>
      <p style={styles.forScreenReaders}>{words}</p>
    </section>
  );
}

export default function PdfView({ uri }) {
  const [{ pdf, failed }, setOpened] = useState({});
  useEffect(() => {
    const opening = openPdf(uri);
    opening.then(
      (opened) => setOpened({ pdf: opened }),
      () => setOpened({ failed: true }),
    );
    return () => void opening.then((opened) => opened.destroy()).catch(() => {});
  }, [uri]);

  if (failed) return <PdfFailed />;
  if (!pdf) {
    return (
      <Body>
        <Spinner />
      </Body>
    );
  }
  return (
    <Zoom>
      {({ width }, zoom) => (
        <div style={{ width, paddingBottom: 64 }}>
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <Page key={index} pdf={pdf} number={index + 1} width={Math.min(width - 2 * MARGIN, WIDEST * zoom)} />
          ))}
        </div>
      )}
    </Zoom>
  );
}

const styles = {
  page: {
    position: 'relative',
    margin: `0 auto ${MARGIN}px`,
    overflow: 'hidden',
    background: palette.paper,
    ...SHADOW,
  },
  forScreenReaders: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', clipPath: 'inset(50%)' },
};
