import { defaultPreferences, TOPICS } from '@doorsill/domain/notices/preferences.js';
import { toast } from '../../context/toast';
import { savePreferences } from '../../stores/notices/commands';
import { preferencesOf } from '../../stores/notices/sources';
import { joinRecords, useRecords } from '../useRecords';
import { useProfile } from '../useSession';

/** The topics that are on for each channel. A change is saved at once, and Firestore undoes one that is refused. */
export function usePreferences() {
  const profile = useProfile();
  const stored = useRecords(preferencesOf(profile.id));
  const preferences = joinRecords([stored], (chosen) => chosen ?? defaultPreferences(profile));

  function setTopic(topic, channel, on) {
    const topics = TOPICS.filter((one) => (one === topic ? on : preferences.data[channel].includes(one)));
    savePreferences(profile.id, { ...preferences.data, [channel]: topics }).catch(() =>
      toast('That change wasn’t saved. Try again.', 'bad'),
    );
  }
  return { preferences, setTopic };
}
