import { getThreeTalents } from '.';

test('Wood, Fire and Earth feed each other in order', () => {
  expect(getThreeTalents({ heaven: 11, person: 13, earth: 15 })).toEqual({
    elements: { heaven: 'wood', person: 'fire', earth: 'earth' },
    heavenRole: 'resource',
    earthRole: 'output',
    flow: 'flowing',
  });
});

test('one controlling pair gives a mixed flow', () => {
  expect(getThreeTalents({ heaven: 17, person: 24, earth: 13 }).flow).toBe('mixed');
});

test('two controlling pairs give a contrasting flow', () => {
  expect(getThreeTalents({ heaven: 17, person: 24, earth: 20 })).toMatchObject({
    heavenRole: 'wealth',
    earthRole: 'officer',
    flow: 'contrasting',
  });
});
