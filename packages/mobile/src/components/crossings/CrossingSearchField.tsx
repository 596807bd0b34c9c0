// The search field for crossings. It holds its own text, so that a keystroke
// renders only the field, and the results follow in a transition.

import {
  startTransition,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { translate } from '../../i18n';
import { useIsNarrow } from '../../theme';
import { SearchField } from '../SearchField';

export interface CrossingSearchHandle {
  clearQuery(): void;
}

interface CrossingSearchFieldProps {
  onQueryChange: (query: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<CrossingSearchHandle>;
}

export function CrossingSearchField({
  onQueryChange,
  ref,
  ...fieldProps
}: CrossingSearchFieldProps): ReactElement {
  const isNarrow = useIsNarrow();
  const [text, setText] = useState('');

  function changeText(nextText: string): void {
    setText(nextText);
    startTransition(() => onQueryChange(nextText));
  }

  useImperativeHandle(ref, () => ({ clearQuery: () => changeText('') }));

  return (
    <SearchField
      {...fieldProps}
      label={translate('crossings.search.label')}
      placeholder={
        isNarrow ? translate('crossings.search.shortLabel') : undefined
      }
      value={text}
      onChangeText={changeText}
    />
  );
}
