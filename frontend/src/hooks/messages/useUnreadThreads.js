export const useUnreadThreads = () => 0;
