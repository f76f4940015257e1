import { useCallback, useRef, useState } from 'react';
import { makeStyles } from '../../context/theme';
import { MIN_ZOOM } from '../../utils/zoom';
import { EmptyState } from '../States';
import { PageSkeleton } from './PageSkeleton';
import { PasswordPrompt } from './PasswordPrompt';
import { PdfPages } from './PdfPages';
import { PdfToolbar } from './PdfToolbar';

/** Shows the PDF at `uri`, an address on this device. Give it a new `key` with a new `uri`. */
export function PdfViewer({ uri, label }) {
  const styles = useStyles();
  const pages = useRef();
  const [password, setPassword] = useState('');
  const [problem, setProblem] = useState(null);
  const [position, setPosition] = useState(null);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const notePage = useCallback(
    (page, pageCount) => setPosition((before) => ({ page: page ?? before?.page ?? 1, pageCount })),
    [],
  );

  function tryPassword(typed) {
    setPassword(typed);
    setProblem(null);
  }

  if (problem === 'password') return <PasswordPrompt refused={password !== ''} onSubmit={tryPassword} />;
  if (problem) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="bad"
        title="This PDF is damaged"
        message="It can’t be shown. Whoever uploaded it needs to upload a fresh copy."
      />
    );
  }
  return (
    <>
      <PdfToolbar position={position} zoom={zoom} onZoom={(step) => pages.current.zoomTo(step)} />
      <PdfPages
        ref={pages}
        uri={uri}
        password={password}
        label={label}
        style={styles.pages}
        cover={!position && <PageSkeleton />}
        onPage={notePage}
        onZoom={setZoom}
        onProblem={setProblem}
      />
    </>
  );
}

const useStyles = makeStyles((palette) => ({ pages: { flex: 1, backgroundColor: palette.hairline } }));
