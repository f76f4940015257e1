import { call } from '../../services/api';
import { newId } from '../../utils/newId';

export const turnOnAutopay = (choice, { digest }) =>
  call('autopay.turnOn', { ...choice, digest, authorizationId: newId() });

export const turnOffAutopay = (leaseId) => call('autopay.turnOff', { leaseId });

export const toggleSkip = (leaseId, { periodMonth, skipped }) =>
  call(skipped ? 'autopay.unskip' : 'autopay.skip', { leaseId, periodMonth });
