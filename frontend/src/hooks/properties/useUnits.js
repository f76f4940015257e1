import { newUnits, unitDetails } from '@doorsill/domain/schemas/properties.js';
import { counted, unitName } from '@doorsill/domain/words.js';
import { useState } from 'react';
import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { addUnits, removeUnit, renameUnit } from '../../stores/properties/commands';
import { unitById } from '../../stores/properties/sources';
import { newId } from '../../utils/newId';
import { useCheckedForm } from '../useCheckedForm';
import { useRecords } from '../useRecords';
import { useTask } from '../useTask';

export const useUnit = (unitId) => useRecords(unitById(unitId));

export function useAddUnitsForm(propertyId, onDone) {
  const [batchId] = useState(newId);
  return useCheckedForm({
    schema: newUnits,
    defaultValues: { units: '' },
    async onSubmit({ units }) {
      await addUnits(propertyId, batchId, units);
      toast(`${counted(units.length, 'unit')} added`);
      onDone();
    },
  });
}

export const useRenameUnitForm = (unit, onDone) =>
  useCheckedForm({
    schema: unitDetails,
    defaultValues: { label: unit.label },
    async onSubmit({ label }) {
      await renameUnit(unit.id, label);
      toast('Unit renamed');
      onDone();
    },
  });

export const useRemoveUnit = (unit) =>
  useTask(async () => {
    const agreed = await confirm({
      title: `Remove ${unitName(unit.label)}?`,
      message: 'It leaves this property’s list of units.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    await removeUnit(unit.id);
    toast('Unit removed');
  });
