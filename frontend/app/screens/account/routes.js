export default {
  SignIn: { path: 'sign-in', phases: ['signedOut', 'secondFactor', 'noProfile'] },
};
