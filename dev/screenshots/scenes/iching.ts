import type { Scene } from '../types';

export const scene: Scene = async (app, captureScreen) => {
  async function enterHeadCounts(headCounts: number[]): Promise<void> {
    await app.pressControl(app.t('iching:cast.realCoins'), 'radio');
    for (const number of headCounts) {
      await app.pressControl(app.t('iching:cast.headCount', { number }));
    }
  }

  await app.launchSignedIn();
  await app.openTile('iching');
  await captureScreen('start');
  await app.pressControl(app.t('iching:history.title'));
  await captureScreen('history-empty');
  await app.goBack();

  await app.fillField(app.t('iching:cast.question'), 'How should I approach the new job?');
  await enterHeadCounts([1, 3, 1, 2]);
  await captureScreen('manual');
  await app.pressControl(app.t('iching:cast.virtualCoins'), 'radio');
  await captureScreen('tossing');
  await enterHeadCounts([0, 2]);
  await captureScreen('complete');
  await app.pressControl(app.t('iching:cast.read'));
  await captureScreen('result');
  await app.goBack();

  await enterHeadCounts([2, 2, 1, 2, 1, 1]);
  await app.pressControl(app.t('iching:history.title'));
  await captureScreen('history');
  await app.goBack();

  await app.pressControl(app.t('iching:browse.title'));
  await captureScreen('hexagrams');
  await app.fillField(app.t('iching:browse.search'), '65');
  await captureScreen('search-empty');
  await app.fillField(app.t('iching:browse.search'), '61');
  await app.pressText(
    app.t('iching:hexagram.numberedName', { number: 61, name: app.t('hexagrams:61.name') }),
  );
  await captureScreen('detail');
};
