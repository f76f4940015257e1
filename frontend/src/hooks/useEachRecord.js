import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { keyOf, recordsStore, retain } from '../stores/records';

/** The data of each of any number of sources, undefined where it is not known. */
export function useEachRecord(sources) {
  const all = keyOf(sources);
  const keys = useMemo(() => JSON.parse(all).map(keyOf), [all]);

  useEffect(() => {
    const releases = keys.map(retain);
    return () => releases.forEach((release) => release());
  }, [keys]);

  return useStore(
    recordsStore,
    useShallow((entries) => keys.map((key) => entries[key]?.data)),
  );
}
