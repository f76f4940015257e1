export async function shareText(text) {
  if (!navigator.share) return false;
  // Closing the sheet rejects too.
  return navigator.share({ text }).then(
    () => true,
    ({ name }) => name === 'AbortError',
  );
}
