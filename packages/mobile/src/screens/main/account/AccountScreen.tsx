// The Account tab: the session, the user's activity, preferences and about.

import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Button,
  DeferredContent,
  LargeTitleHeader,
  Screen,
  SectionHeading,
  SettingsRow,
} from '../../../components';
import { ProfileCard } from '../../../components/account/ProfileCard';
import { usePorts } from '../../../context/ServicesContext';
import { useSignOut } from '../../../hooks/account/useSignOut';
import { useIsModerator } from '../../../hooks/community/useIsModerator';
import { useUnsentItems } from '../../../hooks/reporting/useOwnInputs';
import { useSession } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';
import { AlertsRow } from '../alerts/AlertsLinks';
import {
  AccountDataSection,
  ModerationRow,
} from '../community/AccountDataSection';
import { PlanRow } from '../plans/PlanRow';
import { WidgetsRow } from '../surfaces/WidgetsRow';
import { DisplayNameRow } from './DisplayNameRow';
import { PreferencesSection } from './PreferencesSection';

export function AccountScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { version, buildNumber } = usePorts().appInfo;
  const { user, expiredUser } = useSession();
  const isModerator = useIsModerator();
  const unsentCount = useUnsentItems().length;
  const signOut = useSignOut();

  return (
    <Screen
      header={<LargeTitleHeader title={translate('account.tabs.Account')} />}
    >
      <ProfileCard
        user={user}
        expiredUser={expiredUser}
        onSignIn={() => navigation.navigate('SignIn')}
      />
      <View>
        {isModerator && <ModerationRow />}
        <SettingsRow
          icon={ClipboardList}
          title={translate('reporting.mine.title')}
          value={
            unsentCount > 0
              ? translate('reporting.mine.unsentCount', { count: unsentCount })
              : undefined
          }
          onPress={() => navigation.navigate('MyReports')}
        />
        <AlertsRow />
        <WidgetsRow />
        <PlanRow />
        {user ? <DisplayNameRow displayName={user.displayName} /> : null}
      </View>
      <PreferencesSection />
      <DeferredContent>
        <AccountDataSection />
        <View>
          <SectionHeading title={translate('account.about')} />
          <SettingsRow
            hasDivider={false}
            icon={Info}
            title={translate('account.credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </View>
        {user || expiredUser ? (
          <Button
            icon={LogOut}
            label={translate('account.signOut.action')}
            variant="quiet"
            size="large"
            onPress={signOut}
          />
        ) : null}
        <AppText variant="meta" color="secondary" align="center">
          {translate('account.version', { version, buildNumber })}
          {'\n'}
          {translate('account.independence')}
        </AppText>
      </DeferredContent>
    </Screen>
  );
}
