/** A browser's field has to be told to grow. At a desk, Enter sends and Shift+Enter starts a new line. */
export const composerInput = (send) => ({
  rows: 1,
  style: { fieldSizing: 'content' },
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || !matchMedia('(pointer: fine)').matches) return;
    event.preventDefault();
    send();
  },
});
