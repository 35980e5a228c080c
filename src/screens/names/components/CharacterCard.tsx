import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/atoms/AppText';
import { Badge } from '../../../components/atoms/Badge';
import { Card } from '../../../components/atoms/Card';
import { Glyph } from '../../../components/atoms/Glyph';
import { Row, Stack } from '../../../components/atoms/Stack';
import { ChipGroup } from '../../../components/molecules/ChipGroup';
import type { NameCharacter } from '../../../features/names';
import { spacing } from '../../../theme';
import { CharacterTile } from './CharacterTile';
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
      <Row align="flex-start">
        <CharacterTile character={traditional} />
        <Stack gap="xxs" isFlexible>
          <Row gap="xs" justify="space-between" canWrap>
            {pinyin !== null && <Glyph>{pinyin}</Glyph>}
            {strokeCount === null ? (
              <AppText variant="bodyStrong">{t('characters.unknown')}</AppText>
            ) : (
              <Badge label={t('characters.strokes', { count: strokeCount })} />
            )}
          </Row>
          <Row gap="xxs" align="flex-start" canWrap style={styles.attributes}>
            {radical !== null && (
              <Attribute label={t('terms:concept.radical.name')}>
                <AppText variant="label" isUserText>
                  {radical}
                </AppText>
              </Attribute>
            )}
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
          {typed !== traditional && forms.length === 1 && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('characters.typedAs', { character: typed })}
            </AppText>
          )}
        </Stack>
      </Row>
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

const styles = StyleSheet.create({
  attributes: { columnGap: spacing.sm },
  attribute: { maxWidth: '100%' },
});
