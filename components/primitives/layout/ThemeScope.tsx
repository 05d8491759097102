import type { ReactElement, ReactNode } from 'react';

import { ColorSchemeContext } from '@/hooks/use-theme';
import type { ColorScheme } from '@/lib/design/tokens';

import { PaletteScope } from './PaletteScope';

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** The root view, in the colours of `scheme`. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <PaletteScope name={scheme} className="flex-1 bg-background">
        {children}
      </PaletteScope>
    </ColorSchemeContext>
  );
}
