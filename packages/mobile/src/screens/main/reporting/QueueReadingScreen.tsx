// A count of the whole queue, with the wait that it implies shown before sending.

import type { Crossing } from '@wayover/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  AppText,
  HeroCard,
  Screen,
  ScreenHeader,
  WaitFigure,
} from '../../../components';
import { QueueCountFields } from '../../../components/reporting/QueueCountFields';
import { SendFooter } from '../../../components/reporting/SendFooter';
import { SeriesFields } from '../../../components/reporting/SeriesFields';
import { useCrossing } from '../../../hooks/crossings/useCrossings';
import { useReadingForm } from '../../../hooks/reporting/useReadingForm';
import { useRouteParams } from '../../../hooks/useStackNavigation';
import { formatWait } from '../../../helpers/format';
import { translate } from '../../../i18n';
import { MissingContentScreen } from './MissingContentScreen';

function ReadingContent({ crossing }: { crossing: Crossing }): ReactNode {
  const form = useReadingForm(crossing, useRouteParams<'QueueReading'>());
  const { minutes, series } = form;

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('reporting.reading.title')}
          subtitle={crossing.name}
          backIcon="close"
        />
      }
      footer={
        <SendFooter
          // The keyboard can cover the hero card, so the button repeats its figure.
          label={
            minutes === null
              ? translate('reporting.reading.send')
              : translate('reporting.reading.sendWithWait', {
                  wait: formatWait(minutes),
                })
          }
          refusalMessage={form.refusalMessage}
          isSending={form.isSending}
          onSend={form.submitReading}
        />
      }
    >
      <SeriesFields
        crossing={crossing}
        direction={series.direction}
        vehicle={series.vehicle}
        onChange={form.setSeriesField}
      />
      <QueueCountFields
        form={form.countForm}
        label={translate(`reporting.reading.queueing.${series.vehicle}`)}
        hint={translate('reporting.reading.hint')}
        problemMessage={form.problemMessage}
      />
      <HeroCard>
        <View aria-live="polite">
          <AppText variant="control" color="secondary">
            {translate('reporting.reading.result')}
          </AppText>
          {minutes === null ? (
            <AppText variant="figure">
              {translate(
                form.problemMessage
                  ? 'reporting.reading.checkCount'
                  : 'reporting.reading.noResult'
              )}
            </AppText>
          ) : (
            <WaitFigure minutes={minutes} variant="hero" />
          )}
        </View>
        <AppText variant="meta" color="secondary">
          {translate('reporting.reading.method', { count: form.throughput })}
        </AppText>
      </HeroCard>
    </Screen>
  );
}

export function QueueReadingScreen(): ReactNode {
  const crossing = useCrossing(useRouteParams<'QueueReading'>().crossingId);
  if (crossing) return <ReadingContent crossing={crossing} />;
  return (
    <MissingContentScreen
      title={translate('reporting.reading.title')}
      message={translate('waits.unknownCrossing')}
    />
  );
}
