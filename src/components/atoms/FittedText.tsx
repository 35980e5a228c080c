import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { getFittingFontScale, useTheme } from '../../theme';
import { AppText } from './AppText';

type Props = Pick<ComponentProps<typeof AppText>, 'color' | 'align' | 'isUserText'> & {
  variant: 'bodyStrong' | 'label' | 'bodySmall' | 'captionStrong' | 'caption';
  children: string;
};

/** Text that fills a narrow column. The font scale enlarges it only while its longest word fits. */
export function FittedText(props: Props): ReactElement {
  const { script } = useTheme();
  const { fontScale } = useWindowDimensions();
  // The scripts of the system font break lines without spaces, so word length does not limit them.
  const needsMeasurement = fontScale > 1 && !script.usesSystemFont && !props.isUserText;
  return needsMeasurement ? <MeasuredText {...props} /> : <AppText {...props} />;
}

function MeasuredText(props: Props): ReactElement {
  const [width, setWidth] = useState(Infinity);
  return (
    <AppText
      {...props}
      maxFontSizeMultiplier={getFittingFontScale(props.children, width, props.variant)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.stretched}
    />
  );
}

const styles = StyleSheet.create({ stretched: { alignSelf: 'stretch' } });
