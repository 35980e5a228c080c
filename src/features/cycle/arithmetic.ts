/** Returns value mod modulus in the range 0 to modulus - 1, also for a negative value. */
export function wrapIndex(value: number, modulus: number): number {
  return ((value % modulus) + modulus) % modulus;
}

/** Reduces an integer to 1-9. For a positive value this is its digital root: 1990 gives 1. */
export function reduceToDigit(value: number): number {
  return wrapIndex(value - 1, 9) + 1;
}
