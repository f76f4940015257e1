import { FilterChips, ListScreen, Text } from '../../../src/components';
import { useBooks } from '../../../src/hooks/landlord/useBooks';
import { useUnpaidList } from '../../../src/hooks/landlord/useUnpaid';
import { useProperty } from '../../../src/hooks/properties/useProperties';
import { InvoiceRow, LateRow, SentRow } from './unpaidRows';

const LISTS = [
  {
    value: 'late',
    label: 'Late',
    about: 'Past its due date, with no payment on its way.',
    renderRow: (lease) => <LateRow lease={lease} />,
    empty: {
      icon: 'checkmark-circle-outline',
      tone: 'good',
      title: 'Nobody is late',
      message: 'A lease shows here the day after its rent was due.',
    },
  },
  {
    value: 'outstanding',
    label: 'Outstanding',
    about: 'Due this month or earlier and not yet collected.',
    renderRow: (invoice) => <InvoiceRow invoice={invoice} />,
    empty: {
      icon: 'checkmark-circle-outline',
      tone: 'good',
      title: 'Nothing is outstanding',
      message: 'No rent for this month or earlier is unpaid.',
    },
  },
  {
    value: 'sent',
    label: 'On its way',
    about: 'Sent by tenants. It counts as collected once it clears.',
    renderRow: (lease) => <SentRow lease={lease} />,
    empty: {
      icon: 'sync-outline',
      title: 'Nothing is on its way',
      message: 'A payment shows here from when it is sent until it clears.',
    },
  },
  {
    value: 'upcoming',
    label: 'Upcoming',
    about: 'Billed already, and due after this month.',
    renderRow: (invoice) => <InvoiceRow invoice={invoice} />,
    empty: {
      icon: 'calendar-outline',
      title: 'Nothing is billed ahead',
      message: 'Each invoice goes out 10 days before it is due.',
    },
  },
];

/** The lists behind home's figures. It opens on the late leases unless `list` names another. */
export function UnpaidScreen({ route, navigation }) {
  const { list, propertyId } = route.params ?? {};
  const { value, about, renderRow, empty } = LISTS.find((option) => option.value === list) ?? LISTS[0];
  const rows = useUnpaidList({ ...useBooks(), propertyId }, value);

  return (
    <ListScreen
      title="Unpaid rent"
      subtitle={useProperty(propertyId).data?.name}
      from={rows}
      what="this list"
      header={
        <>
          <FilterChips
            label="Show"
            options={LISTS}
            value={value}
            onChange={(chosen) => navigation.setParams({ list: chosen })}
          />
          {rows.data?.length > 0 && <Text variant="caption">{about}</Text>}
        </>
      }
      renderRow={renderRow}
      empty={empty}
    />
  );
}
