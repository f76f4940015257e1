import { useCourier } from '../../../src/hooks/outbox/useOutbox';

export default { screens: {}, background: [useCourier] };
