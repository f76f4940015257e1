import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** True while another screen covers this one, and for as long afterwards as a double tap's second half may land. */
export function useJustUncovered() {
  const [covered, setCovered] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setCovered(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setCovered(true);
      };
    }, []),
  );
  return covered;
}
