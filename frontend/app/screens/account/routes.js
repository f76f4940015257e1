const signedOut = (path) => ({ path, phases: ['signedOut'] });

export default {
  Intro: signedOut('welcome'),
  SignIn: signedOut('sign-in'),
  SignUp: signedOut('sign-up'),
  NewProfile: { path: 'new-profile', phases: ['noProfile', 'secondFactor'] },
  Profile: { path: 'profile' },
};
