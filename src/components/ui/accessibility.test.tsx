import { render, screen } from '@testing-library/react-native';

import { Field } from './Field';
import { Spinner } from './Spinner';

// Android's views read only the `accessibility…` props. The queries also accept their `aria-` aliases.

test("a field's error is a live region on Android", () => {
  render(
    <Field label="Name" error="Enter a name.">
      {null}
    </Field>,
  );

  expect(screen.getByText('Enter a name.')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test("a spinner's label reaches Android", () => {
  render(<Spinner label="Indexing" />);

  expect(screen.getByLabelText('Indexing')).toHaveProp('accessibilityLabel', 'Indexing');
});
