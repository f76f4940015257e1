import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** A link or a push can open another screen under a modal, over which iOS then presents no other. */
export function useCloseWithScreen(isOpen, onClose) {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );
}
