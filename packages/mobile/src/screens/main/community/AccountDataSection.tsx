// The Account rows for moderation, the user's data, the legal pages and contact.

import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { SectionHeading, SettingsRow, useToast } from '../../../components';
import { useAccountData } from '../../../hooks/community/useAccountData';
import { useContactEmail } from '../../../hooks/community/useLegalDocument';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSession } from '../../../hooks/useSession';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { translate } from '../../../i18n';

const LEGAL_ROWS = [
  { name: 'rules', icon: Users },
  { name: 'terms', icon: FileText },
  { name: 'privacy', icon: Lock },
] as const;

export function ModerationRow(): ReactElement {
  const navigation = useStackNavigation();
  const { data } = useApiQuery('getModerationQueue', {
    query: { list: 'held' },
  });
  const heldCount = data?.items.length ?? 0;
  return (
    <SettingsRow
      icon={ShieldCheck}
      title={translate('community.moderation.title')}
      value={
        heldCount > 0
          ? translate('community.moderation.waiting', { count: heldCount })
          : undefined
      }
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

function DataRows(): ReactElement {
  const navigation = useStackNavigation();
  const { isExporting, isDeleting, exportData, confirmDeletion } =
    useAccountData();
  return (
    <View>
      <SectionHeading title={translate('community.account.dataHeading')} />
      <SettingsRow
        icon={Ban}
        title={translate('community.blocks.title')}
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <SettingsRow
        icon={Download}
        title={translate('community.account.export')}
        subtitle={
          isExporting
            ? translate('community.account.exporting')
            : translate('community.account.exportHint')
        }
        hasChevron={false}
        onPress={exportData}
      />
      <SettingsRow
        icon={Trash}
        title={
          isDeleting
            ? translate('community.account.deleting')
            : translate('community.account.delete')
        }
        isDestructive
        hasChevron={false}
        hasDivider={false}
        onPress={confirmDeletion}
      />
    </View>
  );
}

function LegalRows(): ReactElement {
  const navigation = useStackNavigation();
  const showToast = useToast();
  const email = useContactEmail();

  function composeEmail(address: string): void {
    Linking.openURL(`mailto:${address}`).catch(() =>
      showToast({
        message: translate('community.account.noMailApp', { email: address }),
        tone: 'neutral',
      })
    );
  }

  return (
    <View>
      <SectionHeading title={translate('community.account.legalHeading')} />
      {email !== undefined && (
        <SettingsRow
          icon={Mail}
          title={translate('community.account.contact')}
          subtitle={email}
          onPress={() => composeEmail(email)}
        />
      )}
      {LEGAL_ROWS.map(({ name, icon }, index) => (
        <SettingsRow
          key={name}
          icon={icon}
          title={translate(`legal.${name}.title`)}
          hasDivider={index < LEGAL_ROWS.length - 1}
          onPress={() =>
            navigation.navigate('LegalDocument', { document: name })
          }
        />
      ))}
    </View>
  );
}

export function AccountDataSection(): ReactElement {
  const { user } = useSession();
  return (
    <>
      {user && <DataRows />}
      <LegalRows />
    </>
  );
}
