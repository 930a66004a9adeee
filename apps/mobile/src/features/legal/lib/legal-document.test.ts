import { readFileSync } from 'node:fs';
import path from 'node:path';

import { documentsEn } from './documents-en';
import { documentsJa } from './documents-ja';
import { LEGAL_DOCUMENT_IDS, LEGAL_VERSION } from './legal-document';

const CONSENTS_MODULE = path.join(__dirname, '../../../../../server/src/tsuzuri/users/consents.py');

it.each(LEGAL_DOCUMENT_IDS)('has every section of %s in both languages', (id) => {
  expect(documentsEn[id].sections).toHaveLength(documentsJa[id].sections.length);
});

it('shows the edition that the server records with each consent', () => {
  expect(readFileSync(CONSENTS_MODULE, 'utf8')).toContain(`CONSENT_VERSION = "${LEGAL_VERSION}"`);
});
