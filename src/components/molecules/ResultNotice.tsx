import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from './Notice';

type Props = { message: string; isSuccess: boolean };

/** Shows and announces the result of an action that ended without an error. */
export function ResultNotice({ message, isSuccess }: Props): ReactElement {
  useAnnouncement(message);
  return isSuccess ? (
    <Notice icon={Check} message={message} />
  ) : (
    <Notice tone="neutral" message={message} />
  );
}
