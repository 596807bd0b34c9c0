// Asks for acceptance of the community rules before a first comment or photo.

import type { ReactElement } from 'react';

import { AppText, Button, ModalSheet, Note } from '../../../components';
import { LegalSections } from '../../../components/community/LegalSections';
import { useLegalDocument } from '../../../hooks/community/useLegalDocument';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

interface RulesSheetProps {
  onAnswer: (isAccepted: boolean) => void;
}

export function RulesSheet({ onAnswer }: RulesSheetProps): ReactElement {
  const navigation = useStackNavigation();
  const { title, summary, sections } = useLegalDocument('rules');

  function openTerms(): void {
    onAnswer(false);
    navigation.navigate('LegalDocument', { document: 'terms' });
  }

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Note text={translate('community.form.rulesConsent')} isCentered />
          <Button
            label={translate('community.form.acceptRules')}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="link"
            label={translate('community.form.readTerms')}
            onPress={openTerms}
          />
        </>
      }
    >
      <AppText variant="control" weight="regular" color="secondary">
        {summary}
      </AppText>
      <LegalSections sections={sections} isCompact />
    </ModalSheet>
  );
}
