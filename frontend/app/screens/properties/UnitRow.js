import { runsUntil } from '@doorsill/domain/leases/rentSchedule.js';
import { unitName } from '@doorsill/domain/words.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Chip, IconButton, Row } from '../../../src/components';
import { choose } from '../../../src/context/dialogs';
import { useRemoveUnit } from '../../../src/hooks/properties/useUnits';
import { useToday } from '../../../src/hooks/useClock';
import { useLease } from '../../../src/hooks/useLease';
import { LeaseChip, tenantsOf, termOf } from './LeaseRow';

const NEXT_LEASE = { value: 'newLease', label: 'Add the next lease', icon: 'document-text-outline' };
const RENAME = { value: 'rename', label: 'Rename', icon: 'create-outline' };
const REMOVE = { value: 'remove', label: 'Remove', icon: 'trash-outline', tone: 'bad' };

function Leased({ tenancy, ...row }) {
  const { navigate } = useNavigation();
  const { leaseId } = tenancy;
  const lease = useLease(leaseId).data;
  return (
    <Row
      detail={lease ? tenantsOf(lease) : termOf(tenancy)}
      trailing={lease && <LeaseChip lease={lease} />}
      onPress={() => navigate('Lease', { leaseId })}
      {...row}
    />
  );
}

/** Opens the unit's present or next lease, or starts one where it has neither. */
export function UnitRow({ unit, property }) {
  const { navigate } = useNavigation();
  const today = useToday(property.timeZone);
  const [remove] = useRemoveUnit(unit);
  const tenancy = unit.tenancies.find((term) => runsUntil(term, today));
  const row = { title: unitName(unit.label), lines: 2, accessory: false };

  const actions = {
    newLease: () => navigate('NewLease', { propertyId: property.id, unitId: unit.id }),
    rename: () => navigate('RenameUnit', { unitId: unit.id }),
    remove,
  };

  async function openMenu() {
    const options = [
      tenancy && unit.tenancies.at(-1).endDate && NEXT_LEASE,
      RENAME,
      unit.tenancies.length === 0 && REMOVE,
    ];
    actions[await choose({ title: row.title, options: options.filter(Boolean) })]?.();
  }

  const invitation = !property.archived && {
    trailing: <Chip label="New lease" icon="add" />,
    onPress: actions.newLease,
  };

  return (
    <View style={styles.line}>
      <View style={styles.row}>
        {tenancy ? <Leased tenancy={tenancy} {...row} /> : <Row detail="Vacant" {...invitation} {...row} />}
      </View>
      <IconButton
        label={`More for ${row.title}`}
        icon="ellipsis-vertical"
        tone="soft"
        style={styles.more}
        onPress={openMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  more: { marginRight: -12 },
});
