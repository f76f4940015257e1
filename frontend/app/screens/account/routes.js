const signedOut = (path) => ({ path, phases: ['signedOut'] });
const anyTime = (path) => ({ path, phases: ['signedOut', 'secondFactor', 'noProfile', 'signedIn'] });

export default {
  Intro: signedOut('welcome'),
  SignIn: signedOut('sign-in'),
  SignUp: signedOut('sign-up'),
  CodeSignIn: signedOut('sign-in-by-code'),
  SecondFactor: { path: 'code', phases: ['secondFactor'] },
  NewProfile: { path: 'new-profile', phases: ['noProfile'] },
  ForgotPassword: anyTime('forgot-password'),
  ResetPassword: anyTime('reset-password/:uid/:secret'),
  Profile: { path: 'profile' },
  Name: { path: 'profile/name' },
  Email: { path: 'profile/email' },
  Phone: { path: 'profile/phone' },
  Settings: { path: 'settings' },
  TwoFactor: { path: 'settings/two-factor' },
  ChangePassword: { path: 'settings/password' },
  YourData: { path: 'settings/your-data' },
  About: { path: 'settings/about' },
  DeleteAccount: { path: 'settings/delete-account' },
};
