import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Glyph } from '../../../components/atoms/Glyph';
import { LineFigure } from '../../../components/molecules/LineFigure';
import { ListRow } from '../../../components/molecules/ListRow';
import { getHexagram } from '../../../features/iching';
import { useHexagramTexts } from '../../../hooks/useHexagramTexts';

type Props = { hexagramNumber: number; subtitle: string };

const FIGURE_WIDTH = 32;

/** A row that opens the hexagram's detail screen. */
export const HexagramRow = memo(function HexagramRow({
  hexagramNumber,
  subtitle,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { getNumberedName, getClassicalText } = useHexagramTexts();
  return (
    <ListRow
      title={getNumberedName(hexagramNumber)}
      subtitle={subtitle}
      leading={<LineFigure lines={getHexagram(hexagramNumber).lines} width={FIGURE_WIDTH} />}
      trailing={
        <Glyph color="secondary" isVerbatim>
          {getClassicalText(hexagramNumber).name}
        </Glyph>
      }
      onPress={() => navigation.navigate('HexagramDetail', { hexagramNumber })}
    />
  );
});
