import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_SCROLL_PROPS, ScreenFrame } from './ScreenFrame';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

type Props = ScreenHeaderProps & {
  children: ReactNode;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
};

/** A scrolling screen with a header. */
export function Screen({ children, footer, scrollRef, ...headerProps }: Props): ReactElement {
  return (
    <ScreenFrame footer={footer}>
      <ScrollView ref={scrollRef} {...SCREEN_SCROLL_PROPS}>
        <ScreenHeader {...headerProps} />
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
