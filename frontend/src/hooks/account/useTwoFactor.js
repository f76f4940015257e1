import { useState } from 'react';
import { twoFactorOffChallenge, twoFactorOnChallenge } from '../../stores/account/challenges';
import { useTask } from '../useTask';
import { useCodeStep } from './useCodeStep';
import { useFinish } from './useFinish';

/** Turning two-factor on ends with `recoveryCodes`, which exist in the clear only here. */
export function useTwoFactor() {
  const finish = useFinish();
  const { step, begin, end } = useCodeStep();
  const [channel, setChannel] = useState('email');
  const [recoveryCodes, setRecoveryCodes] = useState(null);

  function showCodes(answer) {
    setRecoveryCodes(answer.recoveryCodes);
    end();
  }

  const [turnOn, turningOn] = useTask(() => begin(twoFactorOnChallenge(channel), showCodes));
  const [turnOff, turningOff] = useTask(() =>
    begin(twoFactorOffChallenge, () => finish('Two-factor sign-in is off.')),
  );
  const putCodesAway = () => setRecoveryCodes(null);

  return { step, channel, setChannel, turnOn, turningOn, turnOff, turningOff, recoveryCodes, putCodesAway };
}
