import fc from 'fast-check';

import { createPhonePose } from '../../../test/support/createPhonePose';
import { getShortestArcDegrees } from './angles';
import {
  getCameraElevationDegrees,
  getCameraHeadingFromField,
  getCameraHeadingFromQuaternion,
  getTilt,
  isLevel,
} from './pose';

type Pose = ReturnType<typeof createPhonePose>;

describe.each([
  ['quaternion', (pose: Pose) => getCameraHeadingFromQuaternion(pose.quaternion)],
  ['magnetic field', (pose: Pose) => getCameraHeadingFromField(pose.up, pose.magneticField)],
])('camera heading from the %s', (_source, getCameraHeading) => {
  test.each([80, 85, 90, 95, 100])('stays at 60° with a pitch of %i°', pitchDegrees => {
    expect(getCameraHeading(createPhonePose({ headingDegrees: 60, pitchDegrees }))).toBeCloseTo(60);
  });

  test('is independent of pitch and twist in every direction', () => {
    const arbitraryAngles = fc.record({
      headingDegrees: fc.integer({ min: 0, max: 359 }),
      pitchDegrees: fc.integer({ min: 30, max: 150 }),
      twistDegrees: fc.integer({ min: -90, max: 90 }),
    });

    fc.assert(
      fc.property(arbitraryAngles, angles => {
        const actualDegrees = getCameraHeading(createPhonePose(angles));
        expect(getShortestArcDegrees(angles.headingDegrees, actualDegrees)).toBeCloseTo(0);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, -90],
  [90, 0],
  [120, 30],
])('a pitch of %i° puts the camera at an elevation of %i°', (pitchDegrees, expected) => {
  const { up } = createPhonePose({ headingDegrees: 0, pitchDegrees });

  expect(getCameraElevationDegrees(up)).toBeCloseTo(expected);
});

test('raising the right edge gives a positive roll', () => {
  expect(getTilt({ x: 1, y: 0, z: 1 })).toEqual({ pitchDegrees: 0, rollDegrees: 45 });
});

test.each([
  [3, 3, true],
  [4, 4, false],
  [180, 0, false],
])('level with pitch %i° and roll %i° is %s', (pitchDegrees, rollDegrees, expected) => {
  expect(isLevel({ pitchDegrees, rollDegrees })).toBe(expected);
});
