import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { confirm } from '../../context/dialogs';
import { startCourier } from '../../stores/outbox/courier';
import {
  activityStore,
  discardItem,
  justSentStore,
  outboxStore,
  retryItem,
} from '../../stores/outbox/outbox';
import { useOnline } from '../useOnline';
import { useTask } from '../useTask';

export const useCourier = () => useEffect(() => startCourier(), []);

/** The items of one kind, oldest first. `state` is `waiting`, `sending`, `refused` or, for a moment, `sent`. */
export function useOutbox(kind) {
  const unsent = useStore(outboxStore, (state) => state.items);
  const justSent = useStore(justSentStore, (state) => state.items);
  const activity = useStore(activityStore);
  const online = useOnline();

  return useMemo(
    () =>
      [
        ...justSent.map((item) => ({ ...item, state: 'sent', progress: null })),
        ...unsent.map((item) => ({
          ...item,
          state: item.refusal ? 'refused' : 'waiting',
          progress: null,
          ...(online && activity[item.id]),
        })),
      ].filter((item) => item.kind === kind),
    [justSent, unsent, activity, online, kind],
  );
}

export const useUnsentCount = () => useStore(outboxStore, (state) => state.items.length);

export function useRefusedItem({ id, kind }) {
  const [discard] = useTask(async () => {
    const sure = await confirm({
      title: `Discard this ${kind}?`,
      message: 'It hasn’t been sent, and it will be removed from this phone.',
      confirmLabel: `Discard ${kind}`,
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) await discardItem(id);
  });
  return { retry: () => retryItem(id), discard };
}
