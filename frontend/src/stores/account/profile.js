import { call } from '../../services/api';

export const becomeLandlord = () => call('account.becomeLandlord');
