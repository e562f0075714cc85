import type { ReactElement } from 'react';
import { TERMS_OF_USE } from '../src/components/legal/legalDocuments';
import { LegalPage } from '../src/components/legal/LegalPage';

export default function TermsScreen(): ReactElement {
  return <LegalPage {...TERMS_OF_USE} />;
}
