import { announcementForm } from '@doorsill/domain/schemas/messages.js';
import { counted } from '@doorsill/domain/words.js';
import { confirm } from '../../context/dialogs';
import { toast } from '../../context/toast';
import { audienceCount } from '../../stores/messages/sources';
import { propertyById } from '../../stores/properties/sources';
import { useCheckedForm } from '../useCheckedForm';
import { useCreatingCall } from '../useCreatingCall';
import { joinRecords, useRecords } from '../useRecords';
import { useUid } from '../useSession';

/** A result of `useRecords` for `{ property, leaseCount }`. */
export const useAudience = (propertyId) =>
  joinRecords(
    [useRecords(propertyById(propertyId)), useRecords(audienceCount(useUid(), propertyId))],
    (property, { count }) => ({ property, leaseCount: count }),
  );

export function useAnnouncementForm({ property, leaseCount }, onSent) {
  const announce = useCreatingCall('messages.announce');
  return useCheckedForm({
    schema: announcementForm,
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      const sure = await confirm({
        title: `Send to ${counted(leaseCount, 'lease')}?`,
        message: `Every current tenant of ${property.name} gets it. It can’t be edited or taken back.`,
        confirmLabel: 'Send now',
        cancelLabel: 'Keep editing',
        icon: 'megaphone-outline',
      });
      if (!sure) return;
      const sent = await announce({ propertyId: property.id, text });
      toast(`Announcement sent to ${counted(sent.leaseCount, 'lease')}.`);
      onSent();
    },
  });
}
