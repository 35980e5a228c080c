import type { TermId } from '../glossary';
import type { Factor } from './types';

/** Returns the glossary term that names the cause of factor. */
export function getFactorTermId(factor: Factor): TermId {
  if ('reading' in factor) {
    return `tenGod.${factor.reading.tenGod}`;
  }
  return factor.kind === 'relation' ? `relation.${factor.key}` : `star.${factor.key}`;
}
