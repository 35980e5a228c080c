import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderComponent } from '../../test/support/renderComponent';
import { ErrorBoundary } from './ErrorBoundary';

test('a screen that threw is rendered again after "Try again"', () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function UnstableScreen() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  renderComponent(
    <ErrorBoundary onError={() => {}}>
      <UnstableScreen />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
