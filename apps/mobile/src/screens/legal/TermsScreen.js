import { LegalDocument } from '../../components/legal/LegalDocument';
import { TERMS } from '../../components/legal/terms';

export function TermsScreen() {
  return <LegalDocument {...TERMS} />;
}
