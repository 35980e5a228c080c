import { useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Screen } from '../../../components/organisms/Screen';
import type { ProfileData } from '../../../features/records';
import { spacing } from '../../../theme';
import type { ProfileFormState } from '../hooks/useProfileForm';
import { DateFields } from './DateFields';
import { IdentityFields } from './IdentityFields';
import { OffsetFields } from './OffsetFields';
import { PlaceFields } from './PlaceFields';
import { TimeFields } from './TimeFields';
import { TimeZoneField } from './TimeZoneField';

type Props = {
  form: ProfileFormState;
  eyebrow: string;
  title: string;
  /** Content above the fields. */
  introduction?: ReactNode;
  submitLabel: string;
  onSubmit: (profile: ProfileData) => void;
  /** A control below the submit button. */
  secondaryAction?: ReactNode;
};

/** The cards of the form, in screen order, with the fields whose errors they show. */
const SECTIONS = [
  { name: 'identity', fields: ['name', 'gender'] },
  { name: 'date', fields: ['date'] },
  { name: 'time', fields: ['time'] },
  { name: 'place', fields: ['place', 'lat', 'lng'] },
  { name: 'clock', fields: ['offset'] },
] as const;

type SectionName = (typeof SECTIONS)[number]['name'];

/** The screen that sets up or edits a profile. */
export function ProfileForm({
  form,
  introduction,
  submitLabel,
  onSubmit,
  secondaryAction,
  ...headerProps
}: Props): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const sectionOffsetsRef = useRef<Partial<Record<SectionName, number>>>({});
  const { profile, errors, tzName, clock } = form.validation;

  function scrollToSection(name: SectionName): void {
    scrollRef.current?.scrollTo({ y: sectionOffsetsRef.current[name] });
  }

  function submitProfile(): void {
    Keyboard.dismiss();
    const invalidSection = SECTIONS.find(({ fields }) => fields.some(field => errors[field]));
    if (profile) {
      onSubmit(profile);
    } else if (invalidSection) {
      form.showErrors();
      scrollToSection(invalidSection.name);
    }
  }

  function renderSection(name: SectionName, fields: ReactNode): ReactElement {
    return (
      <View
        onLayout={event => {
          sectionOffsetsRef.current[name] = event.nativeEvent.layout.y - spacing.xs;
        }}
      >
        <Card>{fields}</Card>
      </View>
    );
  }

  return (
    <Screen {...headerProps} scrollRef={scrollRef}>
      {introduction}
      {renderSection('identity', <IdentityFields form={form} />)}
      {renderSection('date', <DateFields form={form} />)}
      {renderSection('time', <TimeFields form={form} />)}
      {renderSection(
        'place',
        <PlaceFields form={form} onShowResults={() => scrollToSection('place')} />,
      )}
      {tzName !== null &&
        renderSection(
          'clock',
          <>
            <TimeZoneField
              tzName={tzName}
              onSelect={selectedTzName => form.updateDraft({ selectedTzName })}
              onShowResults={() => scrollToSection('clock')}
            />
            {clock && <OffsetFields form={form} clock={clock} />}
          </>,
        )}
      <Button label={submitLabel} onPress={submitProfile} />
      {secondaryAction}
    </Screen>
  );
}
