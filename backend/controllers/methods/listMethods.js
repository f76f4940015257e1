import { methodsOf, syncMethod } from '../../services/payments/methods.js';
import { queryRecords } from '../../services/records.js';

/** The caller's methods as the processor has them now, which mends any whose webhook was lost. */
export async function listMethods(context) {
  const stored = await queryRecords(methodsOf(context, context.uid));
  const methods = await Promise.all(
    stored.map(({ processorMethodId }) => syncMethod(context, processorMethodId)),
  );
  return methods.filter(Boolean);
}
