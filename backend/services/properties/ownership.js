import { notFound } from '@doorsill/domain/refusal.js';

const owned =
  (collection, what) =>
  async (work, { uid }, id) => {
    const record = await work.get(`${collection}/${id}`);
    if (record?.landlordId !== uid) throw notFound(what);
    return record;
  };

export const ownProperty = owned('properties', 'property');
export const ownUnit = owned('units', 'unit');
