import { notFound } from '@doorsill/domain/refusal.js';

const ofLandlord = (what) => (record, uid) => {
  if (record?.landlordId !== uid) throw notFound(what);
  return record;
};

export const propertyOfLandlord = ofLandlord('property');
const unitOfLandlord = ofLandlord('unit');

export const ownProperty = async (work, { uid }, id) =>
  propertyOfLandlord(await work.get(`properties/${id}`), uid);

export const ownUnit = async (work, { uid }, id) => unitOfLandlord(await work.get(`units/${id}`), uid);
