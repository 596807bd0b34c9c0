// Rows of a list or of settings, and the line between blocks.

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  radii,
  spacing,
  useHasLargeText,
  type ColorName,
} from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Surface } from './Surface';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

/** With large text, `trailing` moves under titles that it would make narrower. */
const MIN_LARGE_TITLES_WIDTH = 220;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  /** Draws a line under the text. Pass false on the last row. */
  hasDivider?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  hasDivider = true,
  'aria-label': spokenLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <Surface onPress={onPress} aria-label={spokenLabel} style={styles.row}>
      {leading}
      <Row style={[styles.content, hasDivider && styles.divider]}>
        <Row wraps={hasLargeText} style={styles.titlesAndTrailing}>
          <TitleBlock
            title={title}
            subtitle={subtitle}
            color={titleColor}
            style={hasLargeText ? styles.largeTitles : styles.titles}
          />
          {trailing}
        </Row>
        {hasChevron && <Icon icon={ChevronRight} size={18} color="secondary" />}
      </Row>
    </Surface>
  );
}

interface SettingsRowProps extends Omit<
  ListRowProps,
  'leading' | 'titleColor'
> {
  icon?: LucideIcon;
  /** The setting's current value, shown before the chevron. */
  value?: string;
  isDestructive?: boolean;
}

export function SettingsRow({
  icon,
  value,
  isDestructive = false,
  trailing,
  ...rowProps
}: SettingsRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'error' : 'text'}
      leading={
        icon && (
          <Icon
            icon={icon}
            size={22}
            color={isDestructive ? 'error' : 'accent'}
          />
        )
      }
      trailing={
        value === undefined ? (
          trailing
        ) : (
          <AppText
            variant="control"
            color="secondary"
            align="right"
            style={styles.value}
          >
            {value}
          </AppText>
        )
      }
    />
  );
}

interface SwitchRowProps extends Pick<
  SettingsRowProps,
  'title' | 'subtitle' | 'icon' | 'hasDivider'
> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <SettingsRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { flex: 1, minHeight: 52, paddingVertical: 9 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  titlesAndTrailing: { flex: 1 },
  titles: { flex: 1 },
  largeTitles: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_LARGE_TITLES_WIDTH,
  },
  value: { maxWidth: '50%' },
  track: {
    width: 51,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    width: 25,
    height: 25,
    borderRadius: radii.round,
    backgroundColor: colors.switchThumb,
  },
}));
