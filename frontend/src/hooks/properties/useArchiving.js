import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { archiveProperty, restoreProperty } from '../../stores/properties/commands';
import { useUpgradeDetour } from '../plan/useUpgradeDetour';
import { useTask } from '../useTask';

const ARCHIVE_QUESTION = {
  title: 'Archive this property?',
  message: 'It stops counting toward your plan. Its records stay, and you can restore it later.',
  confirmLabel: 'Archive',
  icon: 'archive-outline',
};

export function useArchiving(property) {
  const withUpgrade = useUpgradeDetour();

  const [archive] = useTask(async () => {
    // With a live lease there is nothing to confirm: the server's refusal names the unit.
    if (property.activeLeaseCount === 0 && !(await confirm(ARCHIVE_QUESTION))) return;
    await archiveProperty(property.id);
    toast('Property archived');
  });

  const [restore, restoring] = useTask(async () => {
    await withUpgrade(() => restoreProperty(property.id));
    toast('Property restored');
  });

  return { archive, restore, restoring };
}
