import '../../i18n';

import { render, screen } from '@testing-library/react-native';

import { TextField } from '../TextField';

test('a multiline field leaves scrolling to the page', () => {
  render(<TextField label="Comment" multiline />);

  expect(screen.getByLabelText('Comment')).toHaveProp('scrollEnabled', false);
});
