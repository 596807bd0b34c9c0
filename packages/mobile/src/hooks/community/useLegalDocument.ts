// A legal document from the catalogue, with the operator's contact address.

import { HOUR_MS, type LegalDocumentName } from '@wayover/shared';

import { translate } from '../../i18n';
import { useApiQuery } from '../useApiQuery';

export interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly { heading: string; body: string }[];
}

/** Undefined until the app has been online once. */
export function useContactEmail(): string | undefined {
  return useApiQuery('getContact', {}, { staleTime: HOUR_MS }).data?.email;
}

export function useLegalDocument(name: LegalDocumentName): LegalDocument {
  const contactEmail = useContactEmail() ?? translate('legal.contactFallback');
  return translate(`legal.${name}`, { returnObjects: true, contactEmail });
}
