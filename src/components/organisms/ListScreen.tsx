import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { Stack } from '../atoms/Stack';
import { SCREEN_SCROLL_PROPS, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props<Item> = ScreenHeaderProps &
  Omit<FlatListProps<Item>, 'ListHeaderComponent' | 'children'> & {
    /** Content between the header and the first item. */
    children?: ReactNode;
    footer?: ReactNode;
  };

/** A screen whose content is a virtualised list. */
export function ListScreen<Item>({
  title,
  eyebrow,
  actions,
  children,
  footer,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        {...SCREEN_SCROLL_PROPS}
        ListHeaderComponent={
          <Stack>
            <ScreenHeader title={title} eyebrow={eyebrow} actions={actions} />
            {children}
          </Stack>
        }
        {...listProps}
      />
    </ScreenFrame>
  );
}
