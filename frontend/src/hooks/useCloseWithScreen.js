import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { container } from '../context/navigation';

const screenInView = () => container.current?.getCurrentRoute()?.key;

function whenScreenChanges(listener) {
  const before = screenInView();
  return container.addListener('state', () => screenInView() !== before && listener());
}

/**
 * A link, a push or the browser's Back can put another screen under a modal, over which iOS then presents no other.
 * A modal that belongs to no screen closes with the one that it opened over.
 */
export function useCloseWithScreen(isOpen, onClose) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation ? navigation.addListener('blur', () => onClose()) : whenScreenChanges(onClose);
  }, [isOpen, navigation, onClose]);
}
