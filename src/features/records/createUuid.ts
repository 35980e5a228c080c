/** Returns a version 4 UUID. It identifies a record or request within one account and is no secret. */
export function createUuid(getRandom: () => number): string {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, placeholder => {
    const digit = Math.floor(getRandom() * 16);
    return (placeholder === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
