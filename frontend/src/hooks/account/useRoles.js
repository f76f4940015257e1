import { useNavigation } from '@react-navigation/native';
import { confirm } from '../../context/dialogs';
import { becomeLandlord } from '../../stores/account/profile';
import { switchRole, useProfile, useRole } from '../useSession';
import { useTask } from '../useTask';

const LANDLORD_QUESTION = {
  title: 'Collect rent with Doorsill?',
  message: 'Your first three properties are free. You stay a tenant too, and switch views in your profile.',
  confirmLabel: 'Become a landlord',
  icon: 'business-outline',
};

export function useRoles() {
  const navigation = useNavigation();

  function view(role) {
    switchRole(role);
    navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  const [addLandlord, adding] = useTask(async () => {
    if (!(await confirm(LANDLORD_QUESTION))) return;
    await becomeLandlord();
    view('landlord');
  });

  return { held: useProfile().roles, inView: useRole(), view, addLandlord, adding };
}
