import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';

type Props = { message: string };

export function FieldError({ message }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="bodySmall" color="error">
      {message}
    </AppText>
  );
}
