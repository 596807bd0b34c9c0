// The hero card of a series without a current estimate.

import type { Estimate } from '@wayover/shared';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAge, formatWait } from '../../helpers/format';
import { AppText, FigureTile, HeroCard, Note, Row, WaitFigure } from '..';

interface NoDataHeroProps {
  /** A cached estimate whose inputs are all over 3 hours old. */
  expiredEstimate: Estimate | null;
  /** False if the server could not be asked, so that inputs may exist. */
  isFresh: boolean;
  usualMinutes: number | null;
  now: Date;
}

export function NoDataHero({
  expiredEstimate,
  isFresh,
  usualMinutes,
  now,
}: NoDataHeroProps): ReactElement {
  const { t } = useTranslation();
  const explanation = expiredEstimate
    ? t('crossings.detail.lastKnown', {
        wait: formatWait(expiredEstimate.minutes),
        age: formatAge(expiredEstimate.newestInputAt, now),
      })
    : t(isFresh ? 'crossings.detail.noInputs' : 'crossings.detail.notLoaded');

  return (
    <HeroCard>
      <View>
        <AppText variant="largeTitle">{t('common.noRecentData')}</AppText>
        <AppText variant="control" color="secondary">
          {explanation}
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
