// The terms of use, the privacy policy or the community rules.

import type { ReactElement } from 'react';

import { AppText, Screen, ScreenHeader, Tile } from '../../../components';
import { LegalSections } from '../../../components/community/LegalSections';
import { useLegalDocument } from '../../../hooks/community/useLegalDocument';
import { useRouteParams } from '../../../hooks/useStackNavigation';

export function LegalDocumentScreen(): ReactElement {
  const params = useRouteParams<'LegalDocument'>();
  const { title, summary, sections } = useLegalDocument(params.document);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <Tile>
        <AppText weight="medium">{summary}</AppText>
      </Tile>
      <LegalSections sections={sections} />
    </Screen>
  );
}
