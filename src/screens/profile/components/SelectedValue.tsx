import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import { useIsCompact } from '../../../hooks/useIsCompact';

type Props = {
  label: string;
  icon: LucideIcon;
  value: string;
  detail?: string;
  editLabel: string;
  onEdit: () => void;
};

/** The result of a search, with a button that reopens the search. */
export function SelectedValue({
  label,
  icon,
  value,
  detail,
  editLabel,
  onEdit,
}: Props): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Stack gap="xxs">
      <AppText variant="label">{label}</AppText>
      <Row>
        {!isCompact && <IconBadge icon={icon} />}
        <Stack gap="none" isFlexible>
          <AppText isUserText>{value}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="onSurfaceVariant">
              {detail}
            </AppText>
          )}
        </Stack>
        <IconButton icon={Pencil} label={editLabel} onPress={onEdit} />
      </Row>
    </Stack>
  );
}
