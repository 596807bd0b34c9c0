// The Rules tab: speed and alcohol limits, equipment and emergency numbers.

import ArrowBigLeft from 'lucide-react-native/icons/arrow-big-left';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import WineOff from 'lucide-react-native/icons/wine-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Banner,
  Note,
  SectionHeading,
  SettingsRow,
} from '../../../components';
import { EmergencyCard } from '../../../components/guide/EmergencyCard';
import { EquipmentList } from '../../../components/guide/EquipmentList';
import { RuleTiles } from '../../../components/guide/RuleTiles';
import { SourceFooter } from '../../../components/guide/SourceFooter';
import { SpeedSigns } from '../../../components/guide/SpeedSigns';
import {
  FactHeading,
  UnconfirmedMark,
} from '../../../components/guide/Unconfirmed';
import { joinDetails } from '../../../helpers/format';
import { isUnconfirmed } from '../../../helpers/guide/factText';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { translate } from '../../../i18n';
import type { CountryTabProps } from './countryTab';

const TEXT_RULES = [
  { field: 'alcoholNote', icon: WineOff, titleKey: 'guide.rules.alcohol' },
  {
    field: 'winterTyres',
    icon: Snowflake,
    titleKey: 'guide.rules.winterTyres',
  },
  { field: 'daytimeLights', icon: Sun, titleKey: 'guide.rules.lights' },
] as const;

export function RulesTab({ country }: CountryTabProps): ReactElement {
  const openUrl = useOpenUrl();
  const { rules } = country;
  const textRules = TEXT_RULES.filter(({ field }) => rules[field] !== null);
  const areLimitsUnconfirmed = isUnconfirmed(
    rules,
    'urbanKmh',
    'ruralKmh',
    'motorwayKmh',
    'motorways'
  );

  return (
    <>
      {country.drivesOn === 'left' && (
        <Banner
          tone="accent"
          icon={ArrowBigLeft}
          title={translate('guide.rules.driveOnLeft')}
          message={joinDetails(
            translate('guide.rules.overtakeOnRight'),
            isUnconfirmed(country, 'drivesOn') && translate('guide.unconfirmed')
          )}
        />
      )}
      <SectionHeading
        title={translate('guide.rules.speedLimits')}
        note={translate('guide.rules.speedUnit', { unit: rules.signsIn })}
      />
      <SpeedSigns rules={rules} />
      {areLimitsUnconfirmed && (
        <UnconfirmedMark subject={translate('guide.rules.theseLimits')} />
      )}
      {rules.speedNote &&
        (isUnconfirmed(rules, 'speedNote') ? (
          <UnconfirmedMark subject={rules.speedNote} />
        ) : (
          <Note text={rules.speedNote} />
        ))}
      <RuleTiles rules={rules} />
      <View>
        <FactHeading
          title={translate('guide.rules.equipment')}
          isUnconfirmed={isUnconfirmed(rules, 'equipment')}
        />
        <EquipmentList equipment={rules.equipment} />
      </View>
      <EmergencyCard
        rules={rules}
        onCall={number => openUrl(`tel:${number}`)}
      />
      <View>
        <SectionHeading title={translate('guide.rules.onTheRoad')} />
        {textRules.map(({ field, icon, titleKey }, index) => (
          <SettingsRow
            key={field}
            icon={icon}
            title={translate(titleKey)}
            subtitle={
              <>
                <AppText variant="control" weight="regular">
                  {rules[field]}
                </AppText>
                {isUnconfirmed(rules, field) && <UnconfirmedMark />}
              </>
            }
            hasDivider={index < textRules.length - 1}
          />
        ))}
      </View>
      <SourceFooter asOf={rules.asOf} sources={rules.source} />
    </>
  );
}
