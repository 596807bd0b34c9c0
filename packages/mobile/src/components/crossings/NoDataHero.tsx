// The hero card of a series without a current estimate.

import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeWait } from '../../helpers/crossings/crossingText';
import type { CurrentWait } from '../../helpers/crossings/currentWait';
import { formatAge, formatWait } from '../../helpers/format';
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
  const { t } = useTranslation();
  const explanation = wait.estimate
    ? t('crossings.detail.lastKnown', {
        wait: formatWait(wait.estimate.minutes),
        age: formatAge(wait.estimate.newestInputAt, now),
      })
    : t(
        isFresh ? 'crossings.detail.noInputs' : 'crossings.detail.notRefreshed'
      );

  return (
    <HeroCard>
      <View>
        <AppText variant="largeTitle">{describeWait(wait)}</AppText>
        <AppText variant="control" color="secondary">
          {wait.isUnknown ? t('crossings.detail.worksOffline') : explanation}
        </AppText>
      </View>
      {usualMinutes !== null && (
        <>
          <Row>
            <FigureTile
              align="left"
              label={t('crossings.detail.usual')}
              value={<WaitFigure minutes={usualMinutes} variant="figure" />}
            />
          </Row>
          <Note text={t('crossings.detail.usualIsHistory')} />
        </>
      )}
      {isFresh && (
        <Note
          icon={Timer}
          color="accent"
          text={t('crossings.detail.invitation')}
        />
      )}
    </HeroCard>
  );
}
