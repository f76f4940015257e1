import { useNavigation } from '@react-navigation/native';

/**
 * Gives `withUpgrade(save, beforeLeaving)`. Where the free plan refuses `save`, it opens Upgrade above this
 * screen and saves again on the way back, so that after a purchase nothing has to be asked for twice.
 */
export function useUpgradeDetour() {
  const navigation = useNavigation();

  const visitUpgrade = () =>
    new Promise((resolve) => {
      const stopListening = navigation.addListener('focus', () => resolve(stopListening()));
      navigation.navigate('Upgrade', { next: 'save' });
    });

  return async function withUpgrade(save, beforeLeaving) {
    try {
      await save();
    } catch (error) {
      if (error.reason !== 'needs_upgrade' || !navigation.isFocused()) throw error;
      beforeLeaving?.();
      await visitUpgrade();
      await save();
    }
  };
}
