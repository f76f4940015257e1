import { View } from 'react-native';
import { SPACE } from '../../config/theme';
import { usePdfjs } from '../../hooks/documents/usePdfjs';
import { ErrorState } from '../States';

// pdf.js needs plain elements, the outer one placed absolutely.
const SCROLLER = { position: 'absolute', inset: 0, overflow: 'auto', paddingBlock: SPACE.gap / 2 };

export function PdfPages({ label, style, cover, ...props }) {
  const { container, library } = usePdfjs(props);
  if (library.error) return <ErrorState what="the viewer" error={library.error} onRetry={library.retry} />;
  return (
    <View style={style}>
      <div ref={container} role="document" aria-label={label} tabIndex={0} style={SCROLLER}>
        <div className="pdfViewer" />
      </div>
      {cover}
    </View>
  );
}
