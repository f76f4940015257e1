import { create } from 'zustand';
import { Loaded, Screen } from '../../src/components';
import { noReply } from '../../src/utils/errors';

const useChunk = create(() => ({ data: undefined, error: null, retry: loadLaterScreens }));

export function loadLaterScreens() {
  useChunk.setState({ error: null });
  import('../screens').then(
    (data) => useChunk.setState({ data }),
    (cause) => {
      console.warn(cause);
      useChunk.setState({ error: noReply() });
    },
  );
}

/** Draws the screen called `name`, or a skeleton while its code is still on the way. */
export function LaterScreen({ route, navigation, name = route.name, tab }) {
  const chunk = useChunk();
  const Component = chunk.data?.SCREENS[name];
  if (Component) return <Component route={route} navigation={navigation} />;
  return (
    <Screen tab={tab} title="Doorsill">
      <Loaded from={{ ...chunk, data: undefined }} what="this screen" />
    </Screen>
  );
}

export function LaterBackgroundWork() {
  const BackgroundWork = useChunk((chunk) => chunk.data?.BackgroundWork);
  return BackgroundWork ? <BackgroundWork /> : null;
}
