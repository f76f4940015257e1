import { counted, unitName } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  leasesOf,
  occupiedUnits,
  propertiesOf,
  propertyById,
  propertyTotals,
  unitsOf,
} from '../../stores/properties/sources';
import { useToday } from '../useClock';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';
import { useSearched } from './useSearched';

export const useProperty = (propertyId) => useRecords(propertyId ? propertyById(propertyId) : null);

export const useProperties = ({ archived, search }) =>
  useSearched(propertiesOf(useUid(), archived), search, ({ name, addressText }) => `${name} ${addressText}`);

/** Every property, the archived ones last. */
export function useAllProperties() {
  const uid = useUid();
  return joinRecords(
    [useRecords(propertiesOf(uid, false)), useRecords(propertiesOf(uid, true))],
    (...lists) => lists.flat(),
  );
}

/** A property's `units`, or its leases that are `active` or `ended`. */
export function usePropertyList(scope, list, search) {
  const units = useSearched(unitsOf(scope), search, ({ label }) => unitName(label));
  const leases = useRecords(list === 'units' ? null : leasesOf(scope, list));
  return list === 'units' ? units : leases;
}

/** "3 properties · 12 units", counted again each time the screen comes back to the front. */
export function usePortfolioSize() {
  const navigation = useNavigation();
  const { data, retry } = useRecords(propertyTotals(useUid()));
  useEffect(() => navigation.addListener('focus', retry), [navigation, retry]);
  if (!data?.count) return undefined;
  return `${counted(data.count, 'property', 'properties')} · ${counted(data.unitCount, 'unit')}`;
}

/** "9 of 12 units occupied", or only the units while that is unknown. */
export function useOccupancy({ id: propertyId, landlordId, timeZone, unitCount, activeLeaseCount }) {
  const today = useToday(timeZone);
  const source = activeLeaseCount > 0 ? occupiedUnits({ landlordId, propertyId }, today) : null;
  const { data } = useRecords(source, activeLeaseCount);
  const occupied = source ? data?.count : 0;
  if (occupied === undefined) return counted(unitCount, 'unit');
  if (unitCount === 1) return occupied ? 'Occupied' : 'Vacant';
  return `${occupied} of ${unitCount} units occupied`;
}
