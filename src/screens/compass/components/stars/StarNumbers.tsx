import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/atoms/AppText';
import { Row } from '../../../../components/atoms/Stack';
import type { PalaceReading } from '../../hooks/usePalaceReading';
import { STAR_ROLES } from './starRoles';

type Props = { stars: PalaceReading['stars'] };

/** The four stars of a palace in two rows, in the positions that StarLegend names. */
export function StarNumbers({ stars }: Props): ReactElement {
  return (
    <Row gap="none" canWrap style={styles.numbers}>
      {STAR_ROLES.map(({ key, color, isMain }) => (
        <AppText
          key={key}
          variant={isMain ? 'compactTitle' : 'label'}
          color={color}
          align="center"
          style={styles.number}
        >
          {stars[key]}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ numbers: { width: 64 }, number: { width: '50%' } });
