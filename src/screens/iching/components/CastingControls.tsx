import Coins from 'lucide-react-native/icons/coins';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/atoms/Button';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row, Stack } from '../../../components/atoms/Stack';
import { getCoinFaces, tossCoins, type CoinFace } from '../../../features/iching';
import { useServices } from '../../../hooks/useServices';
import { HeadCountButtons } from './HeadCountButtons';

export type CastingMethod = 'virtual' | 'real';

type Props = {
  method: CastingMethod;
  tossCount: number;
  /** Null until the casting is complete. */
  castingId: string | null;
  onToss: (faces: CoinFace[]) => void;
  onUndo: () => void;
  onRestart: () => void;
  onOpenResult: (castingId: string) => void;
};

export function CastingControls({
  method,
  tossCount,
  castingId,
  onToss,
  onUndo,
  onRestart,
  onOpenResult,
}: Props): ReactElement {
  const { t } = useTranslation('iching');
  const { getRandom } = useServices();
  const correctionButtonProps = {
    virtual: { icon: RotateCcw, label: t('cast.restart'), onPress: onRestart },
    real: { icon: Undo2, label: t('cast.undo'), onPress: onUndo },
  };
  const tossControls = {
    virtual: (
      <Button icon={Coins} label={t('cast.toss')} onPress={() => onToss(tossCoins(getRandom))} />
    ),
    real: <HeadCountButtons onSelect={headCount => onToss(getCoinFaces(headCount))} />,
  };
  return (
    <Row gap="xs" align={method === 'real' && castingId === null ? 'flex-end' : 'center'}>
      <IconButton {...correctionButtonProps[method]} isDisabled={tossCount === 0} />
      <Stack isFlexible>
        {castingId === null ? (
          tossControls[method]
        ) : (
          <Button label={t('cast.read')} onPress={() => onOpenResult(castingId)} />
        )}
      </Stack>
    </Row>
  );
}
