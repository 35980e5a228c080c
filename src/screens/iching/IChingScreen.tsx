import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { IconButton } from '../../components/atoms/IconButton';
import { ChipGroup } from '../../components/molecules/ChipGroup';
import { TextField } from '../../components/molecules/TextField';
import { Screen } from '../../components/organisms/Screen';
import type { CoinFace } from '../../features/iching';
import { FIELD_LIMITS } from '../../features/records';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { CastingBoard } from './components/CastingBoard';
import { CastingControls, type CastingMethod } from './components/CastingControls';
import { useCastingDraft } from './useCastingDraft';

export function IChingScreen(): ReactElement {
  const { t } = useTranslation('iching');
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const scrollRef = useRef<ScrollView>(null);
  const [method, setMethod] = useState<CastingMethod>('virtual');
  const draft = useCastingDraft();
  const { castingId, question, tosses } = draft;
  const hasUnsavedInput = castingId === null && (tosses.length > 0 || question.trim() !== '');
  useDiscardConfirmation(hasUnsavedInput);

  function addToss(faces: CoinFace[]): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd();
    draft.addToss(faces);
  }

  async function restartCasting(): Promise<void> {
    const canRestart =
      !hasUnsavedInput ||
      (await requestConfirmation({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        variant: 'danger',
      }));
    if (canRestart) {
      draft.resetDraft();
    }
  }

  function openResult(savedCastingId: string): void {
    navigation.navigate('CastingResult', { castingId: savedCastingId });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    draft.resetDraft();
  }

  return (
    <Screen
      eyebrow={t('eyebrow')}
      title={t('title')}
      scrollRef={scrollRef}
      actions={
        <>
          <IconButton
            icon={History}
            label={t('history.title')}
            onPress={() => navigation.navigate('CastingHistory')}
          />
          <IconButton
            icon={BookOpen}
            label={t('browse.title')}
            onPress={() => navigation.navigate('Hexagrams')}
          />
        </>
      }
      footer={
        <CastingControls
          method={method}
          tossCount={tosses.length}
          castingId={castingId}
          onToss={addToss}
          onUndo={draft.undoToss}
          onRestart={restartCasting}
          onOpenResult={openResult}
        />
      }
    >
      <TextField
        label={t('cast.question')}
        placeholder={t('cast.questionPlaceholder')}
        value={question}
        onChangeText={draft.setQuestion}
        maxLength={FIELD_LIMITS.castingQuestion}
        showsCounter
        readOnly={castingId !== null}
        returnKeyType="done"
      />
      <ChipGroup<CastingMethod>
        label={t('cast.method')}
        options={[
          { value: 'virtual', label: t('cast.virtualCoins') },
          { value: 'real', label: t('cast.realCoins') },
        ]}
        value={method}
        onChange={setMethod}
      />
      <CastingBoard tosses={tosses} hint={t(`cast.${method}Hint`)} />
    </Screen>
  );
}
