import { useRef } from 'react';
import { call } from '../services/api';
import { newId } from '../utils/newId';

/**
 * `send(input)` runs an action that creates something, under an id made here. Until it succeeds, the same input
 * goes with the same id, so trying again after a lost reply makes one record.
 */
export function useCreatingCall(action) {
  const attempt = useRef(null);
  return async function send(input) {
    const key = JSON.stringify(input);
    if (attempt.current?.key !== key) attempt.current = { key, id: newId() };
    const answer = await call(action, { ...input, id: attempt.current.id });
    attempt.current = null;
    return answer;
  };
}
