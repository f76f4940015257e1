import { methodsOf } from '../../services/payments/methods.js';
import { queryRecords } from '../../services/records.js';

export const listMethods = (context) => queryRecords(methodsOf(context, context.uid));
