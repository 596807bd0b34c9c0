// The headlines of the alcohol limit and of the winter tyre rule.

import type { CountryInfo } from '@wayover/shared';
import type { LucideIcon } from 'lucide-react-native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import WineOff from 'lucide-react-native/icons/wine-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinSpoken } from '../../helpers/format';
import { isUnconfirmed } from '../../helpers/guide/factText';
import { useHasLargeText } from '../../theme';
import { AppText, Note, Row, Tile } from '..';
import { UnconfirmedMark } from './Unconfirmed';

interface RuleTilesProps {
  rules: CountryInfo['rules'];
}

export function RuleTiles({ rules }: RuleTilesProps): ReactElement {
  const { t } = useTranslation();
  const { alcoholPromille, noviceAlcoholPromille, winterTyreDuty } = rules;

  function formatPromille(value: number): string {
    return t('guide.rules.promille', {
      value: Number.isInteger(value) ? value.toFixed(1) : String(value),
    });
  }

  return (
    <Row align="stretch" wraps>
      <RuleTile
        icon={WineOff}
        label={t('guide.rules.alcohol')}
        value={formatPromille(alcoholPromille)}
        hint={
          noviceAlcoholPromille === alcoholPromille
            ? t(
                rules.alcoholNote
                  ? 'guide.rules.seeNote'
                  : 'guide.rules.everyDriver'
              )
            : t('guide.rules.newDrivers', {
                limit: formatPromille(noviceAlcoholPromille),
              })
        }
        isUnconfirmed={isUnconfirmed(
          rules,
          'alcoholPromille',
          'noviceAlcoholPromille'
        )}
      />
      <RuleTile
        icon={Snowflake}
        label={t('guide.rules.winterTyres')}
        value={t(`guide.rules.winterDuties.${winterTyreDuty}.title`)}
        hint={t(`guide.rules.winterDuties.${winterTyreDuty}.hint`)}
        isUnconfirmed={isUnconfirmed(rules, 'winterTyres')}
      />
    </Row>
  );
}

interface RuleTileProps {
  icon: LucideIcon;
  label: string;
  value: string;
  hint: string;
  isUnconfirmed: boolean;
}

function RuleTile({
  icon,
  label,
  value,
  hint,
  isUnconfirmed,
}: RuleTileProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Tile
      aria-label={joinSpoken(
        label,
        value,
        hint,
        isUnconfirmed && t('guide.unconfirmed')
      )}
      style={[styles.tile, hasLargeText && styles.stackedTile]}
    >
      <Note icon={icon} text={label} />
      <AppText variant="figure">{value}</AppText>
      <Note text={hint} />
      {isUnconfirmed && <UnconfirmedMark />}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2 },
  stackedTile: { flexBasis: '100%' },
});
