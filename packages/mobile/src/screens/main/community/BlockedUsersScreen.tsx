// The drivers whom the user has blocked, each with Unblock.

import { useMutation } from '@tanstack/react-query';
import { getDateInZone } from '@wayover/shared';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorState,
  ListRow,
  OfflineBanner,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../../components';
import { formatDate } from '../../../helpers/format';
import { formatDisplayName } from '../../../helpers/reviewText';
import { useCommunityActions } from '../../../hooks/community/useCommunityActions';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useNow, useTimeZone } from '../../../hooks/useNow';
import { translate } from '../../../i18n';

export function BlockedUsersScreen(): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  const { deleteBlock } = useCommunityActions();
  const unblocking = useMutation({ mutationFn: deleteBlock });
  const { data, asOf, error, isLoading, isStale, refetch } = useApiQuery(
    'listBlocks',
    {}
  );

  return (
    <Screen
      header={<ScreenHeader title={translate('community.blocks.title')} />}
    >
      {isStale && <OfflineBanner asOf={asOf} now={now} />}
      {isLoading && <Skeleton height={56} />}
      {!data && error && (
        <ErrorState message={error.message} onRetry={refetch} />
      )}
      {data?.blocks.length === 0 && (
        <EmptyState
          icon={Ban}
          title={translate('community.blocks.empty')}
          message={translate('community.blocks.emptyHint')}
        />
      )}
      <View>
        {data?.blocks.map(({ id, displayName, createdAt }) => {
          const name = formatDisplayName(displayName);
          const date = formatDate(getDateInZone(createdAt, timeZone), {
            withYear: true,
          });
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={translate('community.blocks.since', { date })}
              trailing={
                <Button
                  variant="quiet"
                  label={translate('community.blocks.unblock')}
                  aria-label={translate('community.blocks.unblockName', {
                    name,
                  })}
                  isLoading={
                    unblocking.isPending && unblocking.variables === id
                  }
                  onPress={() => unblocking.mutate(id)}
                />
              }
            />
          );
        })}
      </View>
    </Screen>
  );
}
