import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CelebrationContext } from '../../hooks/useCelebrate';
import { useServices } from '../../hooks/useServices';
import { CelebrationBanner } from './CelebrationBanner';

const VISIBLE_DURATION_MS = 2600;

export function CelebrationProvider({ children }) {
  const { haptics } = useServices();
  const [celebration, setCelebration] = useState(null);

  useEffect(() => {
    if (!celebration) return undefined;
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${celebration.title}. ${celebration.message}`);
    const timer = setTimeout(() => setCelebration(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebration, haptics]);

  return (
    <CelebrationContext value={setCelebration}>
      {children}
      {celebration && <CelebrationBanner key={celebration.title} {...celebration} />}
    </CelebrationContext>
  );
}
