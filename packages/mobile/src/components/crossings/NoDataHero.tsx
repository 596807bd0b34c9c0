// The hero card of a series without a current estimate.

import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeWait } from '../../helpers/crossings/crossingText';
import type { CurrentWait } from '../../helpers/crossings/currentWait';
import { formatAge, formatWait } from '../../helpers/format';
import { translate } from '../../i18n';
import { AppText, FigureTile, HeroCard, Note, Row, WaitFigure } from '..';

interface NoDataHeroProps {
  /** Its `estimate`, if any, has expired. */
  wait: CurrentWait;
  /** False if the server could not be asked, so that inputs may exist. */
  isFresh: boolean;
  usualMinutes: number | null;
  now: Date;
}

export function NoDataHero({
  wait,
  isFresh,
  usualMinutes,
  now,
}: NoDataHeroProps): ReactElement {
  const explanation = wait.estimate
    ? translate('crossings.detail.lastKnown', {
        wait: formatWait(wait.estimate.minutes),
        age: formatAge(wait.estimate.newestInputAt, now),
      })
    : translate(
        isFresh ? 'crossings.detail.noInputs' : 'crossings.detail.notRefreshed'
      );

  return (
    <HeroCard>
      <View>
        <AppText variant="largeTitle">{describeWait(wait)}</AppText>
        <AppText variant="control" color="secondary">
          {wait.isUnknown
            ? translate('crossings.detail.worksOffline')
            : explanation}
        </AppText>
      </View>
      {usualMinutes !== null && (
        <>
          <Row>
            <FigureTile
              align="left"
              label={translate('crossings.detail.usual')}
              value={<WaitFigure minutes={usualMinutes} variant="figure" />}
            />
          </Row>
          <Note text={translate('crossings.detail.usualIsHistory')} />
        </>
      )}
      {isFresh && (
        <Note
          icon={Timer}
          color="accent"
          text={translate('crossings.detail.invitation')}
        />
      )}
    </HeroCard>
  );
}
