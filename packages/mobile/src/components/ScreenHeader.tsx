// The two headers: a stack screen's, with a way back, and a tab's large title.

import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { translate } from '../i18n';
import { MIN_TARGET_SIZE, useHasLargeText, useIsNarrow } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

const BACK_ICONS = { back: ChevronLeft, close: X, collapse: ChevronDown };

/** A title with more characters is set smaller, so that it takes fewer lines. */
const MAX_TITLE_LENGTHS = { largeText: 12, narrow: 20, regular: 28 };

interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  backIcon?: keyof typeof BACK_ICONS;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  backIcon = 'back',
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const size = useIsNarrow() ? 'narrow' : 'regular';
  const maxTitleLength =
    MAX_TITLE_LENGTHS[useHasLargeText() ? 'largeText' : size];
  return (
    <Row gap="md">
      <IconButton
        icon={BACK_ICONS[backIcon]}
        label={
          backIcon === 'back'
            ? translate('common.back')
            : translate('common.close')
        }
        onPress={onBack ?? navigation.goBack}
      />
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant={title.length > maxTitleLength ? 'heading' : 'title'}
        role="heading"
        style={styles.titles}
      />
      {trailing}
    </Row>
  );
});

export function LargeTitleHeader({
  title,
  trailing,
}: Pick<ScreenHeaderProps, 'title' | 'trailing'>): ReactElement {
  return (
    <Row style={styles.largeHeader}>
      <AppText variant="largeTitle" role="heading" style={styles.titles}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  largeHeader: { minHeight: MIN_TARGET_SIZE },
});
