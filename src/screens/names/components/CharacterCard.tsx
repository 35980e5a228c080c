import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { CharacterTile } from '../../../components/molecules/CharacterTile';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import type { NameCharacter } from '../../../features/names';
import { ElementLabel } from './ElementLabel';

type Props = { character: NameCharacter; onSelectForm: (form: string) => void };

function Attribute({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Stack accessible gap="none" style={styles.attribute}>
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
    </Stack>
  );
}

export function CharacterCard({ character, onSelectForm }: Props): ReactElement {
  const { t } = useTranslation(['names', 'terms']);
  const { typed, traditional, strokeCount, pinyin, radical, structure, element, forms } = character;
  const formLabel = t('characters.chooseForm', { character: typed });
  return (
    <Card>
      <Row>
        <CharacterTile character={traditional} />
        <Row gap="xxs" justify="space-between" canWrap isFlexible>
          <Stack gap="none" style={styles.attribute}>
            {pinyin !== null && <Glyph>{pinyin}</Glyph>}
            {typed !== traditional && (
              <AppText variant="caption" color="onSurfaceVariant">
                {t('characters.typedAs', { character: typed })}
              </AppText>
            )}
          </Stack>
          <Badge
            label={
              strokeCount === null
                ? t('characters.unknown')
                : t('characters.strokes', { count: strokeCount })
            }
          />
        </Row>
      </Row>
      {radical !== null && (
        <Row gap="md" align="flex-start" canWrap>
          <Attribute label={t('terms:concept.radical.name')}>
            <AppText variant="label" isUserText>
              {radical}
            </AppText>
          </Attribute>
          {structure && (
            <Attribute label={t('characters.structure')}>
              <AppText variant="label">{t(`structures.${structure}`)}</AppText>
            </Attribute>
          )}
          {element && (
            <Attribute label={t('characters.element')}>
              <ElementLabel element={element} />
            </Attribute>
          )}
        </Row>
      )}
      {forms.length > 1 && (
        <Stack gap="xxs">
          <AppText variant="caption" color="onSurfaceVariant">
            {formLabel}
          </AppText>
          <ChipGroup
            label={formLabel}
            options={forms.map(form => ({
              value: form.traditional,
              label: `${form.traditional} · ${form.strokeCount}`,
              isUserText: true,
            }))}
            value={traditional}
            onChange={onSelectForm}
          />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ attribute: { minWidth: 50, maxWidth: '100%' } });
