import { call } from '../../services/api';

export const removeTenant = (leaseId, tenantId) => call('invites.removeTenant', { leaseId, tenantId });
