import { exportAccount } from '../api/me';
import { useAccount } from './useAccount';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';
import { useToday } from './useToday';

/** Sends pending mutations, so that the export holds them, and shares it as a JSON file. */
export function useDataExport() {
  const { api, synchronize } = useAccount();
  const { sharing } = useServices();
  const today = useToday();

  return useSubmit(async () => {
    await synchronize();
    const json = JSON.stringify(await exportAccount(api), null, 2);
    await sharing.shareJson({ fileName: `daystone-${today}.json`, json });
  });
}
