import { Platform, type TextInputProps } from 'react-native';

/** A keypad with a minus sign and a decimal point. The numeric keypad of iOS has no minus sign. */
export const SIGNED_NUMBER_INPUT_PROPS = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextInputProps;
