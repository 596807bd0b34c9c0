// A country's three general speed limits, drawn as road signs.

import { getSignedSpeed, type CountryInfo } from '@wayover/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { joinSpoken } from '../../helpers/format';
import { translate } from '../../i18n';
import { createThemedStyles, radii } from '../../theme';
import { roadSignColors } from '../../theme/guideColors';
import { AppText, MAX_OPTION_FONT_SCALE, Row } from '..';

const SIGN_SIZE = 88;
const SPEED_FIELDS = ['urbanKmh', 'ruralKmh', 'motorwayKmh'] as const;
/** The five diagonal bars of the "end of all restrictions" sign. */
const DERESTRICTION_BARS_PATH =
  'M8 64L64 8M11 69L69 11M15 73L73 15M19 77L77 19M24 80L80 24';

interface SpeedSignsProps {
  rules: CountryInfo['rules'];
}

export function SpeedSigns({ rules }: SpeedSignsProps): ReactElement {
  const styles = useStyles();
  const hasMotorways = rules.motorways !== 'none';
  const noLimitText = translate(
    hasMotorways ? 'guide.rules.noGeneralLimit' : 'guide.rules.noMotorways'
  );

  return (
    <Row align="flex-start" gap="xs">
      {SPEED_FIELDS.map(field => {
        const road = translate(`guide.rules.roads.${field}`);
        const speedKmh = rules[field];
        const speed =
          speedKmh === null ? null : getSignedSpeed(speedKmh, rules.signsIn);
        const spokenLimit =
          speed === null
            ? noLimitText
            : translate('guide.rules.speed', { speed, unit: rules.signsIn });
        return (
          <View
            key={field}
            accessible
            role="img"
            aria-label={joinSpoken(road, spokenLimit)}
            style={styles.column}
          >
            {speed !== null && (
              <View style={[styles.sign, styles.limitSign]}>
                <AppText
                  variant="largeTitle"
                  allowFontScaling={false}
                  style={styles.digits}
                >
                  {speed}
                </AppText>
              </View>
            )}
            {speed === null && hasMotorways && <DerestrictionSign />}
            {speed === null && !hasMotorways && (
              <View style={[styles.sign, styles.absentSign]} />
            )}
            <AppText
              variant="control"
              weight="semibold"
              align="center"
              maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
              style={styles.road}
            >
              {road}
            </AppText>
            {speed === null && (
              <AppText variant="meta" color="secondary" align="center">
                {noLimitText}
              </AppText>
            )}
          </View>
        );
      })}
    </Row>
  );
}

function DerestrictionSign(): ReactElement {
  return (
    <Svg width={SIGN_SIZE} height={SIGN_SIZE} viewBox="0 0 88 88">
      <Circle
        cx={44}
        cy={44}
        r={42}
        fill={roadSignColors.face}
        stroke={roadSignColors.ink}
        strokeWidth={2.5}
      />
      <Path
        d={DERESTRICTION_BARS_PATH}
        stroke={roadSignColors.ink}
        strokeWidth={2.5}
      />
    </Svg>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, alignItems: 'center' },
  sign: {
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  limitSign: {
    borderWidth: 9,
    borderColor: roadSignColors.ring,
    backgroundColor: roadSignColors.face,
  },
  absentSign: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
  digits: { color: roadSignColors.ink },
  road: { marginTop: 6 },
}));
