import { analyzeName, computeElementFit } from '.';

// The Person grid is 16 (Earth). The radical of 林 gives Wood, that of 沐 Water, and that of 慧 none.
const ANALYSIS = analyzeName({ surname: '林', givenName: '沐慧' });

test('the sources are the Person grid and the radicals of the given name', () => {
  const { sources } = computeElementFit(ANALYSIS, {
    favorableElements: ['water'],
    unfavorableElements: [],
  });

  expect(sources).toEqual([
    { character: null, element: 'earth', standing: 'neutral' },
    { character: '沐', element: 'water', standing: 'favorable' },
  ]);
});

test.each([
  [['water'], ['fire'], 'supportive'],
  [['water'], ['earth'], 'mixed'],
  [['wood'], ['earth'], 'absent'],
])(
  'favourable %j and unfavourable %j give the verdict %s',
  (favorableElements, unfavorableElements, expected) => {
    expect(computeElementFit(ANALYSIS, { favorableElements, unfavorableElements }).verdict).toBe(
      expected,
    );
  },
);
