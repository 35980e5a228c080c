import type { ComponentProps, ReactElement } from 'react';
import { FIELD_LIMITS } from '../../features/records';
import { TextField } from './TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'maxLength'>;

export function ReferralCodeField(props: Props): ReactElement {
  return (
    <TextField
      maxLength={FIELD_LIMITS.referralCode}
      showsCounter={props.value !== ''}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
    />
  );
}
