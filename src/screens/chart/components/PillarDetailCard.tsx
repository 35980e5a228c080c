import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row } from '../../../components/atoms/Stack';
import { BranchGlyph, PillarGlyphs } from '../../../components/molecules/PillarGlyphs';
import { Term } from '../../../components/molecules/Term';
import { getTenGodTermId } from '../../../components/organisms/chart/pillarLabels';
import type { PillarDetail } from '../../../features/chart';
import { getBranchElement, getStemElement } from '../../../features/cycle';
import { getTermId } from '../../../features/glossary';
import { useDistinctGlyphs } from '../../../hooks/useDistinctGlyphs';
import { radius, spacing, useTheme } from '../../../theme';
import { DetailRow } from './DetailRow';
import { StarList } from './StarList';

type Props = { detail: PillarDetail };

export function PillarDetailCard({ detail }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const selectDistinctGlyphs = useDistinctGlyphs();
  const { pillar, naYin } = detail;
  const naYinName = t(`naYin.${naYin.key}`);

  return (
    <Card gap="none">
      <Row gap="xxs" justify="space-between" canWrap>
        <Term id={`concept.${detail.position}_pillar`} variant="heading" />
        <PillarGlyphs pillar={pillar} size="medium" />
      </Row>
      <DetailRow
        termId={getTermId('stem', pillar.stem)}
        color={getStemElement(pillar.stem)}
        valueTermId={getTenGodTermId(pillar)}
      />
      <DetailRow
        termId={getTermId('branch', pillar.branch)}
        color={getBranchElement(pillar.branch)}
      >
        {detail.isVoid && <Badge label={t('detail.isVoid')} />}
      </DetailRow>
      <View style={[styles.hiddenStems, { backgroundColor: colors.surfaceContainer }]}>
        <DetailRow termId="concept.hidden_stem" />
        {pillar.hiddenStems.map((stem, rank) => (
          <DetailRow
            key={stem}
            termId={getTermId('stem', stem)}
            color={getStemElement(stem)}
            valueTermId={`tenGod.${detail.hiddenTenGods[rank]}`}
          />
        ))}
      </View>
      <DetailRow termId="concept.na_yin">
        <Row gap="xxs" justify="flex-end" canWrap style={styles.naYin}>
          {selectDistinctGlyphs(naYin.glyphs, naYinName) !== null && (
            <Glyph size="small" color="secondary">
              {naYin.glyphs}
            </Glyph>
          )}
          <AppText variant="label" align="right">
            {naYinName}
          </AppText>
        </Row>
      </DetailRow>
      <DetailRow
        termId="concept.life_stages"
        valueTermId={getTermId('lifeStage', detail.lifeStageIndex)}
      />
      <DetailRow termId="concept.void">
        <Row gap="xxs">
          {detail.voidBranches.map(branch => (
            <BranchGlyph key={branch} branch={branch} />
          ))}
        </Row>
      </DetailRow>
      <StarList stars={detail.stars} />
    </Card>
  );
}

const styles = StyleSheet.create({
  naYin: { maxWidth: '100%', rowGap: 0 },
  hiddenStems: {
    marginHorizontal: -spacing.xs,
    marginVertical: spacing.xxs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
});
