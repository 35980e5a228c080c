import { createHandLandmarks } from '../../../../test/support/syntheticLandmarks';
import { measureHand } from './measureHand';

test.each([
  ['a slender palm with long fingers', 'wood', { palmAspect: 0.62, fingerLength: 0.96 }],
  ['a slender palm with short fingers', 'fire', { palmAspect: 0.62, fingerLength: 0.84 }],
  ['a broad palm with short fingers', 'earth', { palmAspect: 0.7, fingerLength: 0.84 }],
  ['a median hand', 'metal', {}],
  ['a broad palm with long fingers', 'water', { palmAspect: 0.7, fingerLength: 0.96 }],
])('%s has the %s shape', (_, element, ratios) => {
  expect(measureHand(createHandLandmarks(ratios)).element).toBe(element);
});

test('each proportion is measured and classified separately', () => {
  const landmarks = createHandLandmarks({ palmAspect: 0.7, indexToRing: 0.95, littleToRing: 0.85 });

  expect(measureHand(landmarks).traits).toEqual([
    { name: 'palmAspect', level: 'high', ratio: expect.closeTo(0.7) },
    { name: 'fingerLength', level: 'typical', ratio: expect.closeTo(0.899) },
    { name: 'indexToRing', level: 'low', ratio: expect.closeTo(0.95) },
    { name: 'littleToRing', level: 'high', ratio: expect.closeTo(0.85) },
  ]);
});
