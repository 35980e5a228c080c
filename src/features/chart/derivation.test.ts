import { BIRTH_PLACES, createBirth } from '../../../test/support/births';
import { getDerivation } from './derivation';
import { getEquationOfTimeMin } from './equationOfTime';

test('the equation of time matches the worked example of Meeus', () => {
  expect(getEquationOfTimeMin(Date.UTC(1992, 9, 13))).toBeCloseTo(13.71, 2);
});

test('the longitude correction is four minutes a degree from the meridian of the offset', () => {
  expect(getDerivation(createBirth({ lng: 100 })).longitudeCorrectionMin).toBe(-80);
});

test('daylight saving time is reported with its offset', () => {
  expect(getDerivation(createBirth(BIRTH_PLACES.hangzhou))).toMatchObject({
    utcOffsetMin: 540,
    isDst: true,
  });
});

test('an overriding offset is not reported as daylight saving time', () => {
  expect(getDerivation(createBirth({ ...BIRTH_PLACES.hangzhou, utcOffsetMin: 480 })).isDst).toBe(
    false,
  );
});

test('a zone across the date line has the previous solar date', () => {
  const derivation = getDerivation(createBirth({ ...BIRTH_PLACES.apia, birthDate: '2015-06-15' }));

  expect(derivation).toMatchObject({
    isAcrossDateLine: true,
    solar: { date: '2015-06-14' },
  });
});

test('a negative latitude is noted as the southern hemisphere', () => {
  expect(getDerivation(createBirth(BIRTH_PLACES.sydney)).hemisphere).toBe('southern');
});
