import { DAY_MS } from '@daystone/domain/dates';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../../hooks/useAccount';
import { downloadPrompts } from '../../store/journal';

/** Downloads the prompts at launch and retries until it succeeds, so that they show offline. */
export function PromptDownloader() {
  const account = useAccount();
  useQuery({
    queryKey: ['prompts'],
    queryFn: () => downloadPrompts(account),
    staleTime: DAY_MS,
    retry: true,
    notifyOnChangeProps: [],
  });
  return null;
}
