import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { hasSeenIntro, noteIntroSeen } from '../../stores/account/intro';

/** The intro is where a signed-out launch begins. Once it has been seen, it hands straight on to sign-in. */
export function useIntro() {
  const navigation = useNavigation();
  const [seen] = useState(hasSeenIntro);

  useEffect(() => {
    if (seen) navigation.replace('SignIn');
  }, [seen, navigation]);

  function leaveFor(...names) {
    noteIntroSeen();
    navigation.reset({ routes: names.map((name) => ({ name })) });
  }

  return { seen, signIn: () => leaveFor('SignIn'), signUp: () => leaveFor('SignIn', 'SignUp') };
}

/** Someone who came in by a link needs no introduction when they sign out. */
export function useIntroOutgrown() {
  useEffect(() => void noteIntroSeen(), []);
}
