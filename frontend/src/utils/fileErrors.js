import { notFound } from '@doorsill/domain/refusal.js';
import { noReply } from './errors';

/** What a failed download means, by its HTTP status if it got one. */
export const downloadFailure = (status) => ([403, 404].includes(status) ? notFound('file') : noReply());
