import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { parseHeading } from '../../../features/compass';
import type { CompassStore } from '../../../store/compassStore';
import { DegreesField } from './DegreesField';

type Props = { store: CompassStore };

/** Shows the text as typed until a gesture moves the dial to another heading. */
export function ManualHeadingField({ store }: Props): ReactElement {
  const headingDegrees = useStore(store, state => state.headingDegrees);
  const [input, setInput] = useState({ text: String(headingDegrees), headingDegrees });

  function changeText(text: string): void {
    const typedDegrees = parseHeading(text) ?? headingDegrees;
    setInput({ text, headingDegrees: typedDegrees });
    store.getState().setManualHeading(typedDegrees);
  }

  const text = input.headingDegrees === headingDegrees ? input.text : String(headingDegrees);
  return <DegreesField text={text} onChangeText={changeText} />;
}
