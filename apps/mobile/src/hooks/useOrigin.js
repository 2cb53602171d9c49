import { useQuery } from '@tanstack/react-query';
import { selectUser } from '../store/selectors';
import { useAccountState } from './useAccount';
import { useServices } from './useServices';

const POSITION_LIFETIME_MS = 5 * 60 * 1000;

function chooseOrigin(position, { homeLat, homeLng }) {
  if (position?.status === 'granted') return { lat: position.lat, lng: position.lng };
  return homeLat === null ? null : { lat: homeLat, lng: homeLng };
}

/**
 * Returns the `origin` that distances are measured from: the phone's position, else the user's home
 * area, else null. With `shouldRequestPosition`, mounting may show the location prompt. Offline,
 * the last position is kept, so that the lists that were cached for it still show.
 */
export function useOrigin({ shouldRequestPosition = false } = {}) {
  const { location } = useServices();
  const user = useAccountState(selectUser);
  const {
    data: position,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['position'],
    queryFn: () => location.requestPosition(),
    enabled: shouldRequestPosition,
    staleTime: POSITION_LIFETIME_MS,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
    retry: false,
  });

  return {
    origin: chooseOrigin(position, user),
    positionStatus: position?.status,
    isLocating: isFetching,
    requestPosition: async () => (await refetch()).data,
  };
}
