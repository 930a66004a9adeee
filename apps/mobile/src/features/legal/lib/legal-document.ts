export const LEGAL_DOCUMENT_IDS = ['terms', 'aggregation', 'bank-data', 'privacy'] as const;

/** Equals the server's `CONSENT_VERSION`. Change both when a document changes. */
export const LEGAL_VERSION = '2027-01';

type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface LegalSection {
  heading: string;
  body: string;
}

interface LegalDocument {
  title: string;
  summary: string;
  sections: LegalSection[];
}

export type LegalDocuments = Record<LegalDocumentId, LegalDocument>;
