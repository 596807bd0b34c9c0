// The line that every Schengen screen carries.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '..';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return <Note text={t('schengen.disclaimer')} isCentered />;
}
