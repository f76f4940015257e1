/** Only a browser can be reloaded or closed with a question first. */
export function useAskBeforeUnload() {}
