// Round flags, from circle-flags (MIT; see assets/flags/LICENSE.md). They are
// decorative: the text beside a flag names its country.

import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

import flagSources from '../assets/flags/flags.json';
import { createThemedStyles, radii } from '../theme';
import { AppText } from './AppText';

const sourcesByCode: Record<string, string> = flagSources;
const parsedFlags = new Map<string, JsxAST | null>();

function getParsedFlag(iso2: string): JsxAST | null {
  const source = sourcesByCode[iso2];
  if (source && !parsedFlags.has(iso2)) parsedFlags.set(iso2, parse(source));
  return parsedFlags.get(iso2) ?? null;
}

interface FlagProps {
  /** An upper-case country code, or "EU". An unknown code is shown as letters. */
  iso2: string;
  size?: number;
}

export const Flag = memo(function Flag({
  iso2,
  size = 28,
}: FlagProps): ReactElement {
  const styles = useStyles();
  const ast = getParsedFlag(iso2);
  return (
    <View aria-hidden style={[styles.flag, { width: size, height: size }]}>
      {ast ? (
        <SvgAst ast={ast} override={{ width: size, height: size }} />
      ) : (
        <AppText variant="caption" color="secondary" allowFontScaling={false}>
          {iso2}
        </AppText>
      )}
    </View>
  );
});

interface FlagPairProps {
  origin: string;
  destination: string;
}

export function FlagPair({ origin, destination }: FlagPairProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Flag iso2={origin} size={24} />
      <View style={styles.destination}>
        <Flag iso2={destination} size={24} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  flag: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
  pair: { width: 37, height: 38 },
  destination: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.page,
  },
}));
