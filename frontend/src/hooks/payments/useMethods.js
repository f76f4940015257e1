import { useMemo } from 'react';
import { toast } from '../../context/toast';
import { addMethod, verifyMethod } from '../../stores/payments/commands';
import { methodsOf } from '../../stores/payments/sources';
import { useRecords } from '../useRecords';
import { useUid } from '../useSession';
import { useTask } from '../useTask';

const oldestFirst = (a, b) => a.createdAt - b.createdAt || a.label.localeCompare(b.label);

/** The user's saved cards and bank accounts. */
export function useMethods() {
  const result = useRecords(methodsOf(useUid()));
  return useMemo(() => ({ ...result, data: result.data && [...result.data].sort(oldestFirst) }), [result]);
}

/** `[add, busy]`. `add(kind)` opens the processor's sheet and resolves to the new method, if one was saved. */
export const useAddMethod = () =>
  useTask(async (kind) => {
    const method = await addMethod(kind);
    if (method?.status === 'unverified') toast(`Verify ${method.label} before you pay with it.`, 'waiting');
    else if (method) toast(`${method.label} was added.`);
    return method;
  });

/** `[verify, busy]`. `verify(method)` resolves to true once the account is verified. */
export const useVerifyMethod = () =>
  useTask(async (method) => {
    const verified = await verifyMethod(method);
    if (verified) toast(`${method.label} is verified.`);
    return verified;
  });
