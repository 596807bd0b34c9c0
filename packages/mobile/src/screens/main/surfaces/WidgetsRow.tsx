// The Account row that opens Widgets.

import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';

import { SettingsRow } from '../../../components';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

export function WidgetsRow(): ReactElement {
  const navigation = useStackNavigation();
  return (
    <SettingsRow
      icon={LayoutGrid}
      title={translate('widgets.title')}
      subtitle={translate('widgets.subtitle')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
