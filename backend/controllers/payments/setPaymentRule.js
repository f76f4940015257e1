import { isDeepStrictEqual } from 'node:util';
import { changeOwnLease } from '../../services/leases/changeOwnLease.js';
import { tellTenants } from '../../services/leases/tell.js';

/** A payment starts by writing to the lease, so one that races this either came first or meets the rule. */
export const setPaymentRule = (context, { leaseId, mode, reason }) =>
  changeOwnLease(context, leaseId, (work, lease) => {
    const paymentRule = mode === 'any' ? null : { mode, reason };
    if (isDeepStrictEqual(paymentRule, lease.paymentRule ?? null)) return;

    work.update(`leases/${leaseId}`, { paymentRule });
    const kind = paymentRule ? 'paymentRuleSet' : 'paymentRuleLifted';
    tellTenants(work, context, kind, { lease: { ...lease, paymentRule } });
  });
