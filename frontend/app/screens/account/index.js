import { useIntroOutgrown } from '../../../src/hooks/account/useIntro';
import { IntroScreen } from './IntroScreen';
import { NewProfileScreen } from './NewProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export default {
  screens: {
    Intro: IntroScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    NewProfile: NewProfileScreen,
    Profile: ProfileScreen,
  },
  background: [useIntroOutgrown],
};
