// The Account row that opens Widgets.

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '../../../components';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

export function WidgetsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <SettingsRow
      icon={LayoutGrid}
      title={t('widgets.title')}
      subtitle={t('widgets.subtitle')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
