import { Platform } from 'react-native';
import { useServices } from './useServices';

function buildMapUrl({ lat, lng, venueName }) {
  const coordinates = `${lat},${lng}`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(venueName.replace(/[()]/g, ''));
  return Platform.select({
    android: `geo:${coordinates}?q=${coordinates}(${label})`,
    default: `https://maps.apple.com/?daddr=${coordinates}`,
  });
}

/** Returns a function that passes a `{ lat, lng, venueName }` to the phone's maps app. */
export function useOpenDirections() {
  const { links, snackbar } = useServices();
  return (venue) =>
    links
      .openExternalUrl(buildMapUrl(venue))
      .catch(() => snackbar.show({ text: 'There’s no maps app on this phone to open it in.' }));
}
