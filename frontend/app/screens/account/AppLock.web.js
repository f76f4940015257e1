/** A browser has no biometrics, and so no lock. */
export const AppLock = ({ children }) => children;
