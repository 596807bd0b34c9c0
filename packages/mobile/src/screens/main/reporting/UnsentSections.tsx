// The refused and the waiting items at the top of My reports.

import type { ReactNode } from 'react';

import { Note, SectionHeading } from '../../../components';
import { OwnInputCard } from '../../../components/reporting/OwnInputCard';
import { useServices } from '../../../context/ServicesContext';
import { formatClockTime } from '../../../helpers/format';
import { useOwnInputActions } from '../../../hooks/reporting/useOwnInputActions';
import type { UnsentItem } from '../../../hooks/reporting/useOwnInputs';
import { useSession } from '../../../hooks/useSession';
import { useSignInGate } from '../../../hooks/useSignInGate';
import { translate } from '../../../i18n';

interface UnsentSectionsProps {
  items: UnsentItem[];
  now: Date;
}

export function UnsentSections({ items, now }: UnsentSectionsProps): ReactNode {
  const { queue } = useServices();
  const { user } = useSession();
  const { runSignedIn } = useSignInGate();
  const { discardItem, fixItem } = useOwnInputActions();
  const kindTitles: Record<string, string> = translate(
    'reporting.mine.otherKinds',
    {
      returnObjects: true,
    }
  );
  const refusedItems = items.filter(item => item.status === 'refused');
  const pendingItems = items.filter(item => item.status === 'pending');

  function renderItem(item: UnsentItem): ReactNode {
    const discardAction = {
      label: translate('common.discard'),
      onPress: () => discardItem(item),
    };
    const fixAction = {
      label: translate(item.input ? 'reporting.mine.fix' : 'common.tryAgain'),
      onPress: () => fixItem(item),
    };
    return (
      <OwnInputCard
        key={item.id}
        input={item.input}
        fallbackTitle={kindTitles[item.kind]}
        state={item.status}
        message={
          item.retryAtMs === null
            ? item.error?.message
            : translate('reporting.mine.deferred', {
                time: formatClockTime(item.retryAtMs),
              })
        }
        actions={
          item.status === 'refused'
            ? [discardAction, fixAction]
            : [discardAction]
        }
        now={now}
      />
    );
  }

  return (
    <>
      {refusedItems.length > 0 && (
        <SectionHeading title={translate('reporting.mine.refusedHeading')} />
      )}
      {refusedItems.map(renderItem)}
      {pendingItems.length > 0 && (
        <>
          <SectionHeading
            title={translate('reporting.mine.waitingHeading')}
            action={{
              label: translate('reporting.mine.sendNow'),
              onPress: () => runSignedIn(queue.flush),
            }}
          />
          {pendingItems.map(renderItem)}
          <Note
            text={translate(
              user ? 'reporting.mine.waitingNote' : 'reporting.mine.signInNote'
            )}
          />
        </>
      )}
    </>
  );
}
