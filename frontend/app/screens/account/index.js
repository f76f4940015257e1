import { useIntroOutgrown } from '../../../src/hooks/account/useIntro';
import { AboutScreen } from './AboutScreen';
import { EmailScreen, PhoneScreen } from './AddressScreens';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { CodeSignInScreen } from './CodeSignInScreen';
import { SecondFactorScreen } from './CodeStep';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { IntroScreen } from './IntroScreen';
import { NameScreen } from './NameScreen';
import { NewProfileScreen } from './NewProfileScreen';
import { ProfileScreen } from './ProfileScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { TwoFactorScreen } from './TwoFactorScreen';
import { YourDataScreen } from './YourDataScreen';

export default {
  screens: {
    Intro: IntroScreen,
    SignIn: SignInScreen,
    SignUp: SignUpScreen,
    CodeSignIn: CodeSignInScreen,
    SecondFactor: SecondFactorScreen,
    NewProfile: NewProfileScreen,
    ForgotPassword: ForgotPasswordScreen,
    ResetPassword: ResetPasswordScreen,
    Profile: ProfileScreen,
    Name: NameScreen,
    Email: EmailScreen,
    Phone: PhoneScreen,
    Settings: SettingsScreen,
    TwoFactor: TwoFactorScreen,
    ChangePassword: ChangePasswordScreen,
    YourData: YourDataScreen,
    About: AboutScreen,
    DeleteAccount: DeleteAccountScreen,
  },
  background: [useIntroOutgrown],
};
