import { noReply } from '../../utils/errors';

let options;
let loading;

export function configureFirebase(firebaseOptions) {
  options = firebaseOptions;
}

/** Firebase is half of the app's code, so it loads after the first paint. */
export function loadFirebase() {
  loading ??= import('./connect').then(
    ({ connect }) => connect(options),
    () => {
      loading = undefined;
      throw noReply();
    },
  );
  return loading;
}
