import { Screen } from './Screen';
import { Loaded } from './States';

/** For a screen that cannot be drawn without its record: `children(record)` is the whole screen. */
export function WhenLoaded({ title, children, ...loading }) {
  if (loading.from.data) return children(loading.from.data);
  return (
    <Screen title={title}>
      <Loaded {...loading} />
    </Screen>
  );
}
