// The refused and the waiting items at the top of My reports.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note, SectionHeading } from '../../../components';
import { OwnInputCard } from '../../../components/reporting/OwnInputCard';
import { useServices } from '../../../context/ServicesContext';
import { formatClockTime } from '../../../helpers/format';
import { useOwnInputActions } from '../../../hooks/reporting/useOwnInputActions';
import type { UnsentItem } from '../../../hooks/reporting/useOwnInputs';
import { useSession } from '../../../hooks/useSession';
import { useSignInGate } from '../../../hooks/useSignInGate';

interface UnsentSectionsProps {
  items: UnsentItem[];
  now: Date;
}

export function UnsentSections({ items, now }: UnsentSectionsProps): ReactNode {
  const { t } = useTranslation();
  const { queue } = useServices();
  const { user } = useSession();
  const { runSignedIn } = useSignInGate();
  const { discardItem, fixItem } = useOwnInputActions();
  const kindTitles: Record<string, string> = t('reporting.mine.otherKinds', {
    returnObjects: true,
  });
  const refusedItems = items.filter(item => item.status === 'refused');
  const pendingItems = items.filter(item => item.status === 'pending');

  function renderItem(item: UnsentItem): ReactNode {
    const discardAction = {
      label: t('common.discard'),
      onPress: () => discardItem(item),
    };
    const fixAction = {
      label: t(item.input ? 'reporting.mine.fix' : 'common.tryAgain'),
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
            : t('reporting.mine.deferred', {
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
        <SectionHeading title={t('reporting.mine.refusedHeading')} />
      )}
      {refusedItems.map(renderItem)}
      {pendingItems.length > 0 && (
        <>
          <SectionHeading
            title={t('reporting.mine.waitingHeading')}
            action={{
              label: t('reporting.mine.sendNow'),
              onPress: () => runSignedIn(queue.flush),
            }}
          />
          {pendingItems.map(renderItem)}
          <Note
            text={t(
              user ? 'reporting.mine.waitingNote' : 'reporting.mine.signInNote'
            )}
          />
        </>
      )}
    </>
  );
}
