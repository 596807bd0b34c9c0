// A form's send button, under the server's refusal or a note on being offline.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { translate } from '../../i18n';
import { Banner, Button, Note } from '..';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSession } from '../../hooks/useSession';

interface SendFooterProps {
  label: string;
  refusalMessage: string | null;
  /** Shown while online and not refused. */
  note?: ReactNode;
  isSending: boolean;
  onSend(): void;
}

export function SendFooter({
  label,
  refusalMessage,
  note,
  isSending,
  onSend,
}: SendFooterProps): ReactNode {
  const { user } = useSession();
  const isOnline = useIsOnline();

  function renderNotice(): ReactNode {
    if (refusalMessage)
      return (
        <Banner tone="error" icon={CircleAlert} message={refusalMessage} />
      );
    if (isOnline) return note;
    return (
      <Note
        icon={CloudOff}
        text={translate(
          user ? 'reporting.offlineNote' : 'reporting.offlineGuestNote'
        )}
        isCentered
      />
    );
  }

  return (
    <>
      {renderNotice()}
      <Button
        label={label}
        icon={Send}
        isLoading={isSending}
        onPress={onSend}
      />
    </>
  );
}
