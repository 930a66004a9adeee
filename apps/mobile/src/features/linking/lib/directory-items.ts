import type { InstitutionResponse } from '@/shared/api/generated';

export type DirectoryItem =
  | { type: 'heading'; id: 'popular' | 'others' }
  | { type: 'partner' | 'row'; id: string; institution: InstitutionResponse; isLast: boolean };

function toRows(type: 'partner' | 'row', institutions: InstitutionResponse[]): DirectoryItem[] {
  return institutions.map((institution, index) => ({
    type,
    id: institution.id,
    institution,
    isLast: index === institutions.length - 1,
  }));
}

function toSection(id: 'popular' | 'others', institutions: InstitutionResponse[]): DirectoryItem[] {
  return institutions.length > 0 ? [{ type: 'heading', id }, ...toRows('row', institutions)] : [];
}

export function listSearchItems(institutions: InstitutionResponse[]): DirectoryItem[] {
  return toRows('row', institutions);
}

/** The partner bank's card, then the popular institutions, then the rest. */
export function listBrowsingItems(institutions: InstitutionResponse[]): DirectoryItem[] {
  const partners = institutions.filter(({ isPartner }) => isPartner);
  const popular = institutions.filter(({ isPartner, isPopular }) => !isPartner && isPopular);
  const others = institutions.filter(({ isPartner, isPopular }) => !isPartner && !isPopular);
  return [
    ...toRows('partner', partners),
    ...toSection('popular', popular),
    ...toSection('others', others),
  ];
}
