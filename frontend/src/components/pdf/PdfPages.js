import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { SPACE } from '../../config/theme';
import { MAX_ZOOM, MIN_ZOOM } from '../../utils/zoom';

const FIT_WIDTH = 0;

// A pinch leaves the `scale` prop as it was, so a step back to that value has to differ to be noticed.
const NUDGE = 0.001;

/** The scrolling pages of a PDF. Its ref has `zoomTo(zoom)`, and `onProblem` gets `password` or `damaged`. */
export function PdfPages({ ref, uri, password, label, style, cover, onPage, onZoom, onProblem }) {
  const [scale, setScale] = useState(MIN_ZOOM);

  useImperativeHandle(ref, () => ({
    zoomTo(zoom) {
      setScale(zoom === scale ? zoom + NUDGE : zoom);
      onZoom(zoom);
    },
  }));

  return (
    <View style={style}>
      <Pdf
        source={{ uri }}
        password={password}
        trustAllCerts={false}
        accessibilityLabel={label}
        fitPolicy={FIT_WIDTH}
        scale={scale}
        minScale={MIN_ZOOM}
        maxScale={MAX_ZOOM}
        spacing={SPACE.gap}
        renderActivityIndicator={() => null}
        // Android loads again at each new scale, and stays on its page.
        onLoadComplete={(pageCount) => onPage(null, pageCount)}
        onPageChanged={onPage}
        onScaleChanged={onZoom}
        onError={({ message }) => onProblem(/password/i.test(message) ? 'password' : 'damaged')}
        style={style}
      />
      {cover}
    </View>
  );
}
