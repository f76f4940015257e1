import { AutopayScreen } from './AutopayScreen';

export default { screens: { Autopay: AutopayScreen } };
