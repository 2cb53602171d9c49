import { getSiteName } from '@daystone/domain/library';
import { useServices } from './useServices';

/** Returns a function that opens a URL in the in-app browser, or tells the user that it cannot. */
export function useOpenWebPage() {
  const { links, snackbar } = useServices();
  return (url) =>
    links
      .openWebPage(url)
      .catch(() => snackbar.show({ text: `Couldn’t open ${getSiteName(url)} in a browser.` }));
}
