import { LegalDocument } from '../../components/legal/LegalDocument';
import { PRIVACY_POLICY } from '../../components/legal/privacyPolicy';

export function PrivacyScreen() {
  return <LegalDocument {...PRIVACY_POLICY} />;
}
