import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';

type Props = {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  placeholder?: string;
};

const MAX_QUERY_LENGTH = 60;

export function SearchField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      maxLength={MAX_QUERY_LENGTH}
      showsCounter={props.value !== ''}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label={t('actions.clear')} onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
