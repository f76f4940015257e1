import { useState } from 'react';

/**
 * The step of a flow at which a code is asked for. `begin(challenge, onPassed)` has it sent, and from then
 * until it is passed or left, `step` holds the props of a `CodeStep`.
 */
export function useCodeStep() {
  const [step, setStep] = useState(null);
  const end = () => setStep(null);

  async function begin(challenge, onPassed) {
    const sent = await challenge.send();
    const check = async (proof) => {
      const answer = await challenge.check(proof);
      onPassed?.(answer);
    };
    setStep({ challenge: { ...challenge, check }, sent, onBack: end });
  }

  return { step, begin, end };
}
