const SECTION_SEPARATOR = '\n\n';
const FIELD_SEPARATOR = '\n';

/** No field contains a line break. Only a section with a title has a measurement. */
export type ReadingSection = { title?: string; body: string; measurement?: string };

/** Returns the stored form: one field per line, and a blank line between sections. */
export function formatReadingText(sections: ReadingSection[]): string {
  return sections
    .map(({ title, body, measurement }) =>
      [title, body, measurement].filter(Boolean).join(FIELD_SEPARATOR),
    )
    .join(SECTION_SEPARATOR);
}

export function parseReadingText(text: string): ReadingSection[] {
  return text.split(SECTION_SEPARATOR).map(section => {
    const [title, body, measurement] = section.split(FIELD_SEPARATOR);
    return body ? { title, body, measurement } : { body: section };
  });
}
