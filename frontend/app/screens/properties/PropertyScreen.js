import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, FilterChips, ListScreen } from '../../../src/components';
import { SearchField } from '../../../src/components/form';
import { WhenLoaded } from '../../../src/components/WhenLoaded';
import { choose } from '../../../src/context/dialogs';
import { useBooks } from '../../../src/hooks/landlord/useBooks';
import { useArchiving } from '../../../src/hooks/properties/useArchiving';
import { useOccupancy, useProperty, usePropertyList } from '../../../src/hooks/properties/useProperties';
import { LeaseRow } from './LeaseRow';
import { PropertySummary } from './PropertySummary';
import { UnitRow } from './UnitRow';

const UNITS_WORTH_A_SEARCH = 12;

const LISTS = [
  { value: 'units', label: 'Units' },
  { value: 'active', label: 'Leases' },
  { value: 'ended', label: 'Past leases' },
];

const EMPTY = {
  units: { icon: 'search', title: 'No unit matches', message: 'Try part of its name or number.' },
  active: {
    icon: 'document-text-outline',
    title: 'No leases now',
    message: 'Tap a vacant unit to start one.',
  },
  ended: {
    icon: 'time-outline',
    title: 'No past leases',
    message: 'A lease moves here when it ends, with its history.',
  },
};

const EDIT = { value: 'edit', label: 'Edit details', icon: 'create-outline' };
const ADD_UNITS = { value: 'addUnits', label: 'Add units', icon: 'add' };
const ARCHIVE = { value: 'archive', label: 'Archive', icon: 'archive-outline', tone: 'waiting' };

function PropertyRecord({ property }) {
  const { navigate } = useNavigation();
  const [list, setList] = useState('units');
  const [search, setSearch] = useState('');
  const { id: propertyId, name, archived } = property;
  const books = { ...useBooks(), propertyId };
  const occupancy = useOccupancy(property);
  const { archive, restore, restoring } = useArchiving(property);
  const showsUnits = list === 'units';

  const actions = {
    edit: () => navigate('PropertyForm', { propertyId }),
    addUnits: () => navigate('AddUnits', { propertyId }),
    archive,
  };
  const openMenu = async () =>
    actions[await choose({ title: name, options: archived ? [EDIT] : [EDIT, ADD_UNITS, ARCHIVE] })]?.();

  return (
    <ListScreen
      title={name}
      subtitle={property.addressText}
      action={{ label: 'Property options', icon: 'ellipsis-horizontal', onPress: openMenu }}
      from={usePropertyList(books, list, search)}
      what={showsUnits ? 'the units' : 'the leases'}
      header={
        <>
          <PropertySummary property={property} books={books} />
          <FilterChips label="Show" options={LISTS} value={list} onChange={setList} />
          {showsUnits && property.unitCount > UNITS_WORTH_A_SEARCH && (
            <SearchField label="Find a unit" value={search} onChange={setSearch} />
          )}
        </>
      }
      groupOf={() => (showsUnits ? occupancy : '')}
      groupLink={() => !archived && { label: 'Add units', icon: 'add', onPress: actions.addUnits }}
      renderRow={(row) =>
        showsUnits ? <UnitRow unit={row} property={property} /> : <LeaseRow lease={row} />
      }
      empty={EMPTY[list]}
      footer={archived && <Button label="Restore property" busy={restoring} onPress={restore} />}
    />
  );
}

export function PropertyScreen({ route }) {
  return (
    <WhenLoaded title="Property" from={useProperty(route.params.propertyId)} what="this property" block>
      {(property) => <PropertyRecord key={property.id} property={property} />}
    </WhenLoaded>
  );
}
