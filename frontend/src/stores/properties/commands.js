import { call } from '../../services/api';

export const createProperty = (propertyId, fields) => call('properties.create', { ...fields, propertyId });
export const editProperty = (propertyId, fields) => call('properties.edit', { ...fields, propertyId });
export const archiveProperty = (propertyId) => call('properties.archive', { propertyId });
export const restoreProperty = (propertyId) => call('properties.restore', { propertyId });

export const addUnits = (propertyId, batchId, units) =>
  call('properties.addUnits', { propertyId, batchId, units });
export const renameUnit = (unitId, label) => call('properties.renameUnit', { unitId, label });
export const removeUnit = (unitId) => call('properties.removeUnit', { unitId });
