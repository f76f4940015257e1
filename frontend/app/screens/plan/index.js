import { UpgradeScreen } from './UpgradeScreen';

export default { screens: { Upgrade: UpgradeScreen } };
