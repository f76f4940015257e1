// A lease's page, say, does not tell what its notice told, so having it open is not the same as reading that.
const SELF_EXPLAINING = ['Thread', 'Request', 'Receipt', 'Document'];

/** Whether the screen at `route` already shows what a notice with this link has to say. */
export const isOnShow = ({ screen, params = {} }, route) =>
  route?.name === screen &&
  SELF_EXPLAINING.includes(screen) &&
  Object.entries(params).every(([name, value]) => route.params?.[name] === value);
