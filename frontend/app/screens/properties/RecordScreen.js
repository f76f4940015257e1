import { Loaded, Screen } from '../../../src/components';

/** For a screen that cannot be drawn without its record: `children(record)` is the whole screen. */
export function RecordScreen({ title, children, ...loading }) {
  if (loading.from.data) return children(loading.from.data);
  return (
    <Screen title={title}>
      <Loaded {...loading} from={{ ...loading.from, data: undefined }} />
    </Screen>
  );
}
