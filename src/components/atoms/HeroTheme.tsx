import { useMemo, type ReactElement, type ReactNode } from 'react';
import { createHeroTheme, ThemeContext, useTheme } from '../../theme';

type Props = { children: ReactNode };

/** Gives its children the colour roles of a dark hero surface, in either scheme. */
export function HeroTheme({ children }: Props): ReactElement {
  const theme = useTheme();
  const heroTheme = useMemo(() => createHeroTheme(theme), [theme]);
  return <ThemeContext value={heroTheme}>{children}</ThemeContext>;
}
