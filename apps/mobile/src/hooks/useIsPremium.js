import { isPremium } from '@daystone/domain/premium';
import { selectUser } from '../store/selectors';
import { useAccountState } from './useAccount';

function selectIsPremium(state) {
  return isPremium(selectUser(state), Date.now());
}

export function useIsPremium() {
  return useAccountState(selectIsPremium);
}
