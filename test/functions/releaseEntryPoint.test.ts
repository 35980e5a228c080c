import { join } from 'node:path';

import { build } from 'esbuild';

import { dependencies } from '../../functions/package.json';
import { createReceiptVerifiers } from '../../functions/src/purchases/createReceiptVerifiers';
import { defineVerifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { createCertificateChain } from './certificateChain';
import { createReceipt } from './createReceipt';
import { expectRefusal } from './createTestUser';

function submitFakeReceipt(variables, store) {
  const receipt = { ...createReceipt({ accountToken: 'account-token' }), store };
  const verifyPurchase = defineVerifyPurchase(createReceiptVerifiers(variables));
  return verifyPurchase.run({ auth: { uid: 'uid' }, data: { receipt } });
}

describe.each(['app_store', 'google_play'])('a fake %s receipt', store => {
  test('is refused when the store is not configured', async () => {
    await expectRefusal(submitFakeReceipt({}, store), 'store_not_configured');
  });

  test('is refused when the store is configured', async () => {
    const variables = {
      APP_STORE_BUNDLE_ID: 'com.jiazi.app',
      APP_STORE_ROOT_CERTIFICATE: (await createCertificateChain()).rootCertificate,
      PLAY_STORE_PACKAGE_NAME: 'com.jiazi.app',
      PLAY_STORE_API_BASE_URL: 'unused:',
    };

    await expectRefusal(submitFakeReceipt(variables, store), 'invalid_receipt');
  });
});

describe('the release bundle', () => {
  let metafile;

  beforeAll(async () => {
    ({ metafile } = await build({
      absWorkingDir: join(__dirname, '../..'),
      entryPoints: ['functions/src/index.ts'],
      bundle: true,
      platform: 'node',
      packages: 'external',
      metafile: true,
      write: false,
    }));
  });

  test('contains no dev or test module', () => {
    expect(Object.keys(metafile.inputs).filter(path => /^(dev|test)\//.test(path))).toEqual([]);
  });

  test('requires only packages that functions/package.json declares', () => {
    const packageNames = Object.values(metafile.outputs)
      .flatMap(output => output.imports)
      .filter(({ path }) => !path.startsWith('node:'))
      .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);

    expect(packageNames.filter(name => !(name in dependencies))).toEqual([]);
  });
});
