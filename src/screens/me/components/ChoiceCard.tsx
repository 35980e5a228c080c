import type { ReactElement } from 'react';
import { AppText } from '../../../components/atoms/AppText';
import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Stack';
import { ChipGroup } from '../../../components/molecules/ChipGroup';

type Props<Value> = {
  title: string;
  description?: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
};

export function ChoiceCard<Value extends string>({
  title,
  description,
  values,
  value,
  getLabel,
  onChange,
}: Props<Value>): ReactElement {
  const options = values.map(option => ({ value: option, label: getLabel(option) }));
  return (
    <Card gap="xs">
      <Stack gap="none">
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </Stack>
      <ChipGroup label={title} options={options} value={value} onChange={onChange} />
    </Card>
  );
}
