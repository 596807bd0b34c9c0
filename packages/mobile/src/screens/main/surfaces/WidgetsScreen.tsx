// Widgets: both widgets with the user's own data, and how to add them.

import { useLinkTo } from '@react-navigation/native';
import { getAppUrlPath } from '@wayover/shared';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import {
  AppText,
  Banner,
  Note,
  Row,
  Screen,
  ScreenHeader,
  SectionHeading,
} from '../../../components';
import { FavouritesWidgetView } from '../../../components/widgets/FavouritesWidgetView';
import { SchengenWidgetView } from '../../../components/widgets/SchengenWidgetView';
import { useEntitlement } from '../../../hooks/plans/useEntitlement';
import { useWidgetEntry } from '../../../hooks/surfaces/useWidgetEntry';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { createThemedStyles, radii } from '../../../theme';

const isAndroid = Platform.OS === 'android';
const STEP_NAMES = [
  'open',
  isAndroid ? 'findOnAndroid' : 'findOnIos',
  'choose',
] as const;

export function WidgetsScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const linkTo = useLinkTo();
  const { isPremium } = useEntitlement();
  const favouritesEntry = useWidgetEntry('FavouritesWidget');
  const schengenEntry = useWidgetEntry('SchengenWidget');
  const openUrl = (url: string): void => linkTo(getAppUrlPath(url));

  return (
    <Screen header={<ScreenHeader title={translate('widgets.title')} />}>
      {!isPremium && (
        <Banner
          icon={Lock}
          message={translate('widgets.needsPlan')}
          action={{
            label: translate('common.seePlans'),
            onPress: () => navigation.navigate('Plans'),
          }}
        />
      )}
      <SectionHeading title={translate('widgets.favourites.title')} />
      <FavouritesWidgetView entry={favouritesEntry} onOpenUrl={openUrl} />
      <Note text={translate('widgets.favourites.hint')} />

      <SectionHeading title={translate('widgets.schengen.title')} />
      <SchengenWidgetView entry={schengenEntry} onOpenUrl={openUrl} />
      <Note text={translate('widgets.schengen.hint')} />

      <SectionHeading title={translate('widgets.steps.heading')} />
      {STEP_NAMES.map((stepName, index) => (
        <Row key={stepName} gap="md">
          <View style={styles.stepNumber}>
            <AppText variant="control" weight="bold" color="accent">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="control" style={styles.text}>
            {translate(`widgets.steps.${stepName}`)}
          </AppText>
        </Row>
      ))}
      <Note
        icon={RefreshCw}
        text={translate(
          isAndroid ? 'widgets.refreshOnAndroid' : 'widgets.refreshOnIos'
        )}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  text: { flex: 1 },
  stepNumber: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
}));
