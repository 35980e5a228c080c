import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { FakeCompass } from '../../../../../test/fakes/FakeCompass';
import { renderComponent } from '../../../../../test/support/renderComponent';
import { createCompassStore } from '../../../../store/compassStore';
import { RotatingDial } from './RotatingDial';

function renderDial(initialHeadingDegrees: number) {
  const compass = new FakeCompass();
  const store = createCompassStore();
  compass.emitSample({ headingDegrees: initialHeadingDegrees });
  compass.subscribe({ onSample: store.getState().receiveSample, onUnavailable: jest.fn() });
  const onRender = jest.fn();
  renderComponent(
    <Profiler id="dial" onRender={onRender}>
      <RotatingDial store={store} size={300} kuaNumber={1} />
    </Profiler>,
  );
  return { compass, onRender };
}

function getFinalRotation() {
  act(() => jest.advanceTimersByTime(1000));
  return getAnimatedStyle(screen.getByTestId('dial-rotation')).transform;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('600 heading samples rotate the dial without re-rendering it', () => {
  const { compass, onRender } = renderDial(0);
  onRender.mockClear();

  for (let index = 1; index <= 600; index++) {
    act(() => compass.emitSample({ headingDegrees: index / 2 }));
  }

  expect(getFinalRotation()).toEqual([{ rotate: '-300.00deg' }]);
  expect(onRender).not.toHaveBeenCalled();
});

test('the dial takes the shortest arc from 359° to 1°', () => {
  const { compass } = renderDial(359);

  act(() => compass.emitSample({ headingDegrees: 1 }));

  expect(getFinalRotation()).toEqual([{ rotate: '-361.00deg' }]);
});
