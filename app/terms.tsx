import type { ReactElement } from 'react';
import { TERMS_OF_USE } from '../src/components/legal/legalDocuments';
import { LegalScreen } from '../src/components/legal/LegalScreen';

export default function TermsRoute(): ReactElement {
  return <LegalScreen {...TERMS_OF_USE} />;
}
