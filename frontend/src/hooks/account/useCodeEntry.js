import { CODE_DIGITS } from '@doorsill/domain/account/codes.js';
import { SECOND } from '@doorsill/domain/durations.js';
import { codeInput, recoveryCodeInput } from '@doorsill/domain/schemas/account.js';
import { useEffect, useRef, useState } from 'react';
import { toast } from '../../context/toast';
import { isDefinite, messageFor } from '../../utils/errors';
import { useCheckedForm } from '../useCheckedForm';
import { useTask } from '../useTask';

export { secondFactorChallenge } from '../../stores/account/challenges';

/** The seconds until another code may follow the one that was `sent`. */
function useResendWait(sent) {
  const [elapsed, setElapsed] = useState({});

  useEffect(() => {
    if (!sent) return;
    const startedAt = performance.now();
    const timer = setInterval(() => {
      const ms = performance.now() - startedAt;
      setElapsed({ sent, ms });
      if (ms >= sent.resendInMs) clearInterval(timer);
    }, SECOND);
    return () => clearInterval(timer);
  }, [sent]);

  if (!sent) return 0;
  return Math.max(Math.ceil((sent.resendInMs - (elapsed.sent === sent ? elapsed.ms : 0)) / SECOND), 0);
}

/** Asks for the challenge's code unless one is `alreadySent`, and checks it as soon as its last digit is in. */
export function useCodeEntry(challenge, alreadySent) {
  const [sent, setSent] = useState(alreadySent);
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);
  const [passed, setPassed] = useState(false);

  function showRefusal(error) {
    setProblem(messageFor(error));
    if (isDefinite(error)) setCode('');
  }

  const [send, sending] = useTask(async (resend) => {
    setSent(await challenge.send({ resend }));
    setProblem(null);
    if (resend) toast('A new code is on its way.');
  }, showRefusal);

  const [check, checking] = useTask(async (typed = code) => {
    const { data, error } = codeInput.safeParse({ code: typed });
    setProblem(error?.issues[0].message);
    if (error || passed) return;
    await challenge.check(data);
    setPassed(true);
  }, showRefusal);

  const firstSend = useRef(alreadySent ? null : send);
  useEffect(() => void firstSend.current?.(false), []);

  function type(digits) {
    setCode(digits);
    setProblem(null);
    if (digits.length === CODE_DIGITS) check(digits);
  }

  const resendWait = useResendWait(sent);
  return {
    sent,
    sending,
    resend: () => send(true),
    resendWait,
    code,
    type,
    check,
    problem,
    busy: checking || passed,
  };
}

export const useRecoveryForm = (challenge) =>
  useCheckedForm({
    schema: recoveryCodeInput,
    defaultValues: { recoveryCode: '' },
    askBeforeLeaving: false,
    onSubmit: challenge.check,
  });
