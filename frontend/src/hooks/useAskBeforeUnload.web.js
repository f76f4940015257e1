import { useEffect } from 'react';

/** While something `isUnsaved`, the browser asks before it reloads or closes the page. */
export function useAskBeforeUnload(isUnsaved) {
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isUnsaved]);
}
