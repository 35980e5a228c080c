import { readFileSync } from 'node:fs';
import path from 'node:path';
import { LOCALE_LOADERS } from '../../src/i18n/locales';

const SERVER_NAMESPACE = 'readings';

export const NAMESPACES = [...Object.keys(LOCALE_LOADERS.en()), SERVER_NAMESPACE];

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the messages of a namespace, by dotted key. */
export function readMessages(language, namespace) {
  const directory = namespace === SERVER_NAMESPACE ? 'functions/src/locales' : 'src/i18n/locales';
  const filePath = path.join(__dirname, '../..', directory, language, `${namespace}.json`);
  return Object.fromEntries(flattenMessages(JSON.parse(readFileSync(filePath, 'utf8'))));
}
