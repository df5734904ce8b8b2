import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../../domain/platform/fax';

const FIT_WIDTH = 0;
const MAX_ZOOM = 5;

export function NativePdfView({ uri, initialPageNumber, onPageChange, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      page={initialPageNumber}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_ZOOM}
      trustAllCerts={false}
      onLoadComplete={pageCount => onPageChange(initialPageNumber, pageCount)}
      onPageChanged={onPageChange}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
