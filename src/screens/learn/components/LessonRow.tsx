import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../../../components/atoms/Glyph';
import { Icon } from '../../../components/atoms/Icon';
import { TONE_COLORS } from '../../../components/atoms/tones';
import { ListRow } from '../../../components/molecules/ListRow';
import type { Lesson } from '../../../features/learn';
import { radius, sizes, useTheme } from '../../../theme';

type Props = { lesson: Lesson; isCompleted: boolean; onPress: () => void };

export function LessonRow({ lesson, isCompleted, onPress }: Props): ReactElement {
  const { t } = useTranslation(['learn', 'lessons']);
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[isCompleted ? 'gold' : 'primary'];

  return (
    <ListRow
      title={t(`lessons:${lesson.id}.title`)}
      subtitle={t(`lessons:${lesson.id}.summary`)}
      leading={
        <View aria-hidden style={[styles.glyph, { backgroundColor: colors[background] }]}>
          <Glyph color={foreground} allowFontScaling={false}>
            {lesson.glyph}
          </Glyph>
        </View>
      }
      trailing={
        isCompleted && (
          <View role="img" aria-label={t('lesson.completed')}>
            <Icon icon={CircleCheck} color="secondary" />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  glyph: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
