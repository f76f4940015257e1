import { useEffect, useMemo } from 'react';
import { openMedia } from '../services/mediaStore';
import { onBackOnline } from '../stores/connection';
import { useAnswer } from './useAnswer';

/** `{ data, error, retry }`, where `data` is an address on this device for the uploaded file with `key`. */
export function useMediaUri(key) {
  const answer = useAnswer(useMemo(() => (key ? () => openMedia(key) : null), [key]));
  const { error, retry } = answer;
  useEffect(() => (error ? onBackOnline(retry) : undefined), [error, retry]);
  return answer;
}
