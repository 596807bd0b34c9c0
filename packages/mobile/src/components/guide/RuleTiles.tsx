// The headlines of the alcohol limit and of the winter tyre rule.

import type { CountryInfo } from '@wayover/shared';
import type { LucideIcon } from 'lucide-react-native';
import Snowflake from 'lucide-react-native/icons/snowflake';
import WineOff from 'lucide-react-native/icons/wine-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinSpoken } from '../../helpers/format';
import { isUnconfirmed } from '../../helpers/guide/factText';
import { translate } from '../../i18n';
import { useHasLargeText } from '../../theme';
import { AppText, Note, Row, Tile } from '..';
import { UnconfirmedMark } from './Unconfirmed';

interface RuleTilesProps {
  rules: CountryInfo['rules'];
}

export function RuleTiles({ rules }: RuleTilesProps): ReactElement {
  const { alcoholPromille, noviceAlcoholPromille, winterTyreDuty } = rules;

  function formatPromille(value: number): string {
    return translate('guide.rules.promille', {
      value: Number.isInteger(value) ? value.toFixed(1) : String(value),
    });
  }

  return (
    <Row align="stretch" wraps>
      <RuleTile
        icon={WineOff}
        label={translate('guide.rules.alcohol')}
        value={formatPromille(alcoholPromille)}
        hint={
          noviceAlcoholPromille === alcoholPromille
            ? translate(
                rules.alcoholNote
                  ? 'guide.rules.seeNote'
                  : 'guide.rules.everyDriver'
              )
            : translate('guide.rules.newDrivers', {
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
        label={translate('guide.rules.winterTyres')}
        value={translate(`guide.rules.winterDuties.${winterTyreDuty}.title`)}
        hint={translate(`guide.rules.winterDuties.${winterTyreDuty}.hint`)}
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
  const hasLargeText = useHasLargeText();
  return (
    <Tile
      aria-label={joinSpoken(
        label,
        value,
        hint,
        isUnconfirmed && translate('guide.unconfirmed')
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
