import { useEffect, useEffectEvent, useState, type CSSProperties, type UIEvent } from 'react';
import { PDF_RENDER_LENGTH } from '../../src/domain/fax/page-layout';
import type { PdfViewProps } from '../../src/domain/platform/fax';
import { drawPdfPage, runWithPdf } from './browser-pdf';

const styles = {
  viewport: { position: 'absolute', inset: 0, overflow: 'auto' },
  page: { display: 'block', width: '100%', marginBottom: 10, cursor: 'zoom-in' },
  zoomedPage: { display: 'block', width: '250%', marginBottom: 10, cursor: 'zoom-out' },
} satisfies Record<string, CSSProperties>;

function renderPageImages(uri: string): Promise<string[]> {
  return runWithPdf(uri, pdf =>
    Promise.all(
      Array.from({ length: pdf.numPages }, async (_, index) =>
        (await drawPdfPage(pdf, index, PDF_RENDER_LENGTH)).toDataURL(),
      ),
    ),
  );
}

/** A double click stands in for the phone's pinch gesture. */
export function BrowserPdfView({ uri, initialPageNumber, onPageChange, onError }: PdfViewProps) {
  const [imageUrls, setImageUrls] = useState<string[]>([]);
  const [isZoomed, setIsZoomed] = useState(false);
  const handleError = useEffectEvent(onError);
  const handleRendered = useEffectEvent((urls: string[]) => {
    setImageUrls(urls);
    onPageChange(initialPageNumber, urls.length);
  });

  useEffect(() => {
    renderPageImages(uri).then(
      urls => handleRendered(urls),
      () => handleError(),
    );
  }, [uri]);

  function handleScroll({ currentTarget: view }: UIEvent) {
    const centre = (view.scrollTop + view.clientHeight / 2) / view.scrollHeight;
    onPageChange(Math.ceil(centre * imageUrls.length), imageUrls.length);
  }

  return (
    <div
      style={styles.viewport}
      onScroll={handleScroll}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
    >
      {imageUrls.map((url, index) => (
        <img
          key={index}
          src={url}
          alt={`Document page ${index + 1}`}
          style={isZoomed ? styles.zoomedPage : styles.page}
          onLoad={({ currentTarget: image }) => {
            if (index + 1 === initialPageNumber) {
              image.parentElement?.scrollTo({ top: image.offsetTop });
            }
          }}
        />
      ))}
    </div>
  );
}
