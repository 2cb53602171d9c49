import { PurchaseVerifier } from '../../components/premium/PurchaseVerifier';
import { UpgradeScreen } from '../../screens/premium/UpgradeScreen';

export const premiumFeature = {
  screens: [{ name: 'Upgrade', component: UpgradeScreen, isModal: true }],
  rootComponents: [PurchaseVerifier],
};
