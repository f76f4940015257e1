export default {
  PropertyForm: { path: 'property-form/:propertyId?' },
  Property: { path: 'property/:propertyId' },
  AddUnits: { path: 'property/:propertyId/add-units' },
  RenameUnit: { path: 'unit/:unitId/rename' },
};
