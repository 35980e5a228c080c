import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTile, pressControl, renderSignedInApp, t } from '../support/renderApp';

/** 100 ms before local midnight in UTC+8. The seeded profile scores 69 on this day and 36 on the next. */
const BEFORE_MIDNIGHT_MS = Date.parse('2027-01-07T23:59:59.900+08:00');

/** Signs in with a fixed clock, which a test advances through clock.nowMs. */
function launchApp({ nowMs = Date.parse('2027-01-07T09:00:00+08:00'), ...seedOptions } = {}) {
  const clock = { nowMs, getNow: () => clock.nowMs, getUtcOffsetMin: () => 480 };
  return renderSignedInApp(seedOptions, { clock });
}

async function openSection(section, options = {}) {
  const app = await launchApp(options);
  await openTile('fortune');
  await pressControl(t(`fortune:tabs.${section}`), 'tab');
  return app;
}

test("Home links to the factors of today's score", async () => {
  await launchApp();

  await pressControl('Why 69?');

  expect(
    await screen.findByText('The branch brings an element that helps your chart: Earth.'),
  ).toBeOnTheScreen();
  const deltas = screen.getAllByText(/^[+−]\d+$/).map(delta => delta.props.children);
  expect(deltas).toEqual(['+12', '−10', '+3', '+2', '+2']);
});

test('Today shows something to do and avoid, the best hours and the direction', async () => {
  await openSection('today');

  for (const expectedText of [
    'Learn one thing by heart',
    'Agreeing only to be polite',
    '07:00 – 09:00',
    t('terms:direction.NE'),
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test.each([
  ['officer', 1],
  ['wealth', 0],
])(
  'with the %s love star, an Officer stem governs love in %i factors',
  async (loveStar, expectedCount) => {
    await openSection('today', { loveStar });

    await pressControl(/^Love/);

    expect(screen.getByText(t('fortune:explanation.base'))).toBeOnTheScreen();
    expect(screen.queryAllByText(t('fortune:factors.stem_ruler'))).toHaveLength(expectedCount);
  },
);

test('Today moves to the new date at local midnight', async () => {
  const { services } = await openSection('today', { nowMs: BEFORE_MIDNIGHT_MS });
  expect(screen.getByLabelText('Overall: 69 out of 100')).toBeOnTheScreen();

  services.clock.nowMs += 100;

  expect(await screen.findByLabelText('Overall: 36 out of 100')).toBeOnTheScreen();
});

test('Home moves to the new date on returning to the foreground', async () => {
  const { services } = await launchApp();

  await act(async () => {
    services.appState.setForeground(false);
    services.clock.nowMs = Date.parse('2027-01-08T07:00:00+08:00');
    services.appState.setForeground(true);
  });

  expect(screen.getByText('Why 36?')).toBeOnTheScreen();
});

test("a planner row opens that day's detail", async () => {
  await openSection('planner');

  await pressControl(/14 Jan$/);

  expect(await screen.findByText(t('fortune:passages.love.low.friction'))).toBeOnTheScreen();
});

test('a month of the trend opens its theme and factors', async () => {
  await openSection('trend');

  await pressControl(/^4 Feb – 6 Mar/);

  expect(await screen.findByText(t('fortune:themes.hurting_officer.text'))).toBeOnTheScreen();
  expect(
    screen.getByText("Your luck cycle's stem adds a helpful element: Earth."),
  ).toBeOnTheScreen();
});

test('years of two luck cycles are compared side by side, the earlier first', async () => {
  await openSection('years');
  await pressControl(t('fortune:years.compare'));

  await pressControl(/^2028,/, 'checkbox');
  fireEvent.press(screen.getByText('2013 – 2022'));
  await pressControl(/^2015,/, 'checkbox');

  expect(await screen.findByText('2015 and 2028')).toBeOnTheScreen();
  expect(screen.getByText(t('fortune:themes.indirect_wealth.title'))).toBeOnTheScreen();
  expect(screen.getByText(t('fortune:themes.direct_resource.title'))).toBeOnTheScreen();
});
