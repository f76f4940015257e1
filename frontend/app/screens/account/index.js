import { SignInScreen } from './SignInScreen';

export default { screens: { SignIn: SignInScreen } };
