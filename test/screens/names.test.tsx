import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUserCollection } from '../../functions/src/documents';
import {
  doublePressControl,
  fillField,
  openTile,
  pressControl,
  relaunchApp,
  renderSignedInApp,
  t,
} from '../support/renderApp';

async function openNameForm() {
  const app = await renderSignedInApp();
  await openTile('readings');
  fireEvent.press(await screen.findByText(t('photo:name.title')));
  return app;
}

async function submitName(name, buttonKey = 'names:form.submit') {
  await fillField(t('names:form.label'), name);
  await pressControl(t(buttonKey));
}

function findGridDiagram(gridKey, number) {
  const text = t('names:grids.value', { grid: t(`terms:grid.${gridKey}.name`), number });
  return screen.findByRole('img', { name: new RegExp(`${text}\\b`) });
}

test('a detected compound surname can be split after its first character', async () => {
  await openNameForm();
  await submitName('欧阳修');
  await findGridDiagram('heaven', 32);

  await pressControl(t('names:form.splitOption', { surname: '欧', givenName: '阳修' }), 'radio');

  expect(await findGridDiagram('heaven', 16)).toBeOnTheScreen();
});

test('a form selected offline is synced and reopens from the Readings history', async () => {
  const { account, services } = await openNameForm();
  act(() => services.network.setOnline(false));
  await submitName('钟明');
  await pressControl('鐘 · 20', 'radio');

  act(() => services.network.setOnline(true));
  await waitFor(async () => {
    const { docs } = await getUserCollection(account.uid, 'readings').get();
    expect(docs.map(document => document.data())).toMatchObject([
      { kind: 'name', input: '钟明', surnameLength: 1, countedForms: '鐘明' },
    ]);
  });
  await relaunchApp(services);
  await openTile('readings');
  fireEvent.press(await screen.findByText('钟明'));

  expect(await findGridDiagram('total', 28)).toBeOnTheScreen();
});

test('non-Chinese input shows an error and stays in the field', async () => {
  await openNameForm();

  await submitName('Mei Tan');

  expect(screen.getByText(t('names:form.errors.not_chinese'))).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mei Tan')).toBeOnTheScreen();
});

test('an unknown character is flagged and gives no grids', async () => {
  await openNameForm();

  await submitName('李\u{2A6A5}');

  expect(
    await screen.findByText(t('names:characters.unknownNotice', { characters: '\u{2A6A5}' })),
  ).toBeOnTheScreen();
  expect(screen.queryByText(t('terms:concept.five_grids.name'))).toBeNull();
});

test('a comparison takes three distinct names', async () => {
  await openNameForm();
  await pressControl(t('names:compare.action'));

  for (const name of ['陈沐涵', '陈 沐涵', '陈子轩', '陈云']) {
    await submitName(name, 'names:compare.add');
  }

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: t('names:compare.add') })).toBeNull();
});

test('a double tap on a saved name opens it once', async () => {
  await openNameForm();
  await submitName('陈云');
  await pressControl('Back');

  await doublePressControl(/^(?!Delete).*陈云/);
  await pressControl('Back');

  expect(screen.getByLabelText(t('names:form.label'))).toBeOnTheScreen();
});
