// The moderators' lists of held, flagged and decided items.

import { MODERATION_LISTS, type ModerationList } from '@wayover/shared';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import {
  EmptyState,
  ErrorState,
  OfflineBanner,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
} from '../../components';
import { useIsModerator } from '../../hooks/community/useIsModerator';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useNow } from '../../hooks/useNow';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { translate } from '../../i18n';
import { ModerationCard } from './ModerationCard';

function ModerationLists(): ReactElement {
  const now = useNow();
  const [list, setList] = useState<ModerationList>('held');
  const { data, asOf, error, isLoading, isStale, refetch } = useApiQuery(
    'getModerationQueue',
    { query: { list } },
    { staleTime: 0 }
  );
  const refreshProps = usePullToRefresh(refetch);

  return (
    <Screen
      refreshControl={<RefreshControl {...refreshProps} />}
      header={
        <>
          <ScreenHeader title={translate('community.moderation.title')} />
          <SegmentedControl
            label={translate('community.moderation.title')}
            optionRole="tab"
            options={MODERATION_LISTS.map(value => ({
              value,
              label: translate(`community.moderation.lists.${value}`),
            }))}
            value={list}
            onChange={setList}
          />
        </>
      }
    >
      {isStale && <OfflineBanner asOf={asOf} now={now} />}
      {isLoading && <Skeleton height={220} radius="card" />}
      {!data && error && (
        <ErrorState message={error.message} onRetry={refetch} />
      )}
      {data?.items.length === 0 && (
        <EmptyState
          icon={ShieldCheck}
          title={translate(`community.moderation.empty.${list}.title`)}
          message={translate(`community.moderation.empty.${list}.message`)}
        />
      )}
      {data?.items.map(item => (
        <ModerationCard
          key={`${item.kind}:${item.id}`}
          item={item}
          isDecided={list === 'decided'}
          now={now}
        />
      ))}
    </Screen>
  );
}

export function ModerationScreen(): ReactElement {
  if (useIsModerator()) return <ModerationLists />;
  return (
    <Screen
      header={<ScreenHeader title={translate('community.moderation.title')} />}
    >
      <EmptyState icon={Lock} title={translate('errors.moderatorRequired')} />
    </Screen>
  );
}
