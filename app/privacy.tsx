import type { ReactElement } from 'react';
import { PRIVACY_POLICY } from '../src/components/legal/legalDocuments';
import { LegalScreen } from '../src/components/legal/LegalScreen';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen {...PRIVACY_POLICY} />;
}
