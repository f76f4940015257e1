import { useEffect, useState } from 'react';

/** What `ask()` resolves to, shaped like a result of `useRecords`. A new `ask` is asked afresh; null asks nothing. */
export function useAnswer(ask) {
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    let wanted = true;
    const note = (outcome) => wanted && setAnswer({ ...outcome, ask, attempt });
    ask?.().then(
      (data) => note({ data }),
      (error) => note({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [ask, attempt]);

  const { data, error = null } = answer.ask === ask && answer.attempt === attempt ? answer : {};
  return { data, error, retry: () => setAttempt(attempt + 1) };
}
