/** The filters for a landlord's records: those of one property, or all of them. */
export const within = ({ landlordId, propertyId }) => [
  ['landlordId', '==', landlordId],
  ...(propertyId ? [['propertyId', '==', propertyId]] : []),
];
