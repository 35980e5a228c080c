import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/atoms/Card';
import { getTermGlyph } from '../../../features/glossary';
import {
  computeElementFit,
  getNumberRating,
  getThreeTalents,
  getTonePattern,
  GRID_KEYS,
  type ElementNeeds,
  type NameAnalysis,
} from '../../../features/names';
import { useTerms } from '../../../hooks/useTerms';
import type { FitSubject } from '../hooks/useFitSubject';
import { ComparisonHero } from './ComparisonHero';
import { ComparisonRow, type ComparisonCell } from './ComparisonRow';
import { FitSubjectPicker } from './FitSubjectPicker';
import { UnknownCharactersNotice } from './UnknownCharactersNotice';

type Props = { analyses: NameAnalysis[]; subject: FitSubject | null };

function getStrokesCell({ characters }: NameAnalysis): ComparisonCell {
  return {
    value: characters.map(({ traditional }) => traditional).join(''),
    caption: characters.map(({ strokeCount }) => strokeCount ?? '?').join(' · '),
    isHighlighted: false,
  };
}

export function ComparisonTable({ analyses, subject }: Props): ReactElement {
  const { t } = useTranslation('names');
  const { getTermName } = useTerms();

  function getNumberCell(number: number): ComparisonCell {
    const rating = getNumberRating(number);
    return {
      value: String(number),
      caption: t(`ratings.${rating}`),
      isHighlighted: rating === 'auspicious',
    };
  }

  function getTalentsCell({ grids }: NameAnalysis): ComparisonCell | null {
    const talents = grids && getThreeTalents(grids);
    return (
      talents && {
        value: Object.values(talents.elements)
          .map(element => getTermGlyph(`element.${element}`))
          .join(''),
        caption: t(`talents.flows.${talents.flow}`),
        isHighlighted: talents.flow === 'flowing',
      }
    );
  }

  function getSoundCell({ characters }: NameAnalysis): ComparisonCell | null {
    const pattern = getTonePattern(characters);
    return (
      pattern && {
        value: pattern.syllables.map(({ tone }) => tone).join('-'),
        caption: t(`sound.patterns.${pattern.kind}.title`),
        isHighlighted: pattern.kind === 'varied',
      }
    );
  }

  function getFitCell(analysis: NameAnalysis, needs: ElementNeeds): ComparisonCell | null {
    const { verdict } = computeElementFit(analysis, needs);
    return (
      analysis.grids && {
        value: analysis.fullName,
        caption: t(`fit.verdicts.${verdict}.title`),
        isHighlighted: verdict === 'supportive',
      }
    );
  }

  return (
    <>
      <ComparisonHero analyses={analyses} />
      <UnknownCharactersNotice characters={analyses.flatMap(({ characters }) => characters)} />
      <Card padding="sm">
        <ComparisonRow
          label={getTermName('concept.kangxi_strokes')}
          analyses={analyses}
          getCell={getStrokesCell}
        />
        {GRID_KEYS.map(key => (
          <ComparisonRow
            key={key}
            label={getTermName(`grid.${key}`)}
            analyses={analyses}
            getCell={({ grids }) => grids && getNumberCell(grids[key])}
          />
        ))}
        <ComparisonRow
          label={getTermName('concept.three_talents')}
          analyses={analyses}
          getCell={getTalentsCell}
        />
        <ComparisonRow label={t('sound.title')} analyses={analyses} getCell={getSoundCell} />
      </Card>
      {subject && (
        <>
          <FitSubjectPicker subject={subject} />
          <Card padding="sm">
            <ComparisonRow
              analyses={analyses}
              getCell={analysis => getFitCell(analysis, subject.needs)}
            />
          </Card>
        </>
      )}
    </>
  );
}
