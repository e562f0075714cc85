import type { ReactElement } from 'react';
import { PRIVACY_POLICY } from '../src/components/legal/legalDocuments';
import { LegalPage } from '../src/components/legal/LegalPage';

export default function PrivacyScreen(): ReactElement {
  return <LegalPage {...PRIVACY_POLICY} />;
}
