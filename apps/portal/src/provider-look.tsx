import { type ReactNode, useMemo } from 'react';
import { ProviderContext } from './components/shell';
import { brand } from './config/brand';
import { useAppearance } from './hooks/use-appearance';
import { usePortal } from './hooks/use-portal';
import { serverUrl } from './platform/server-url';
import { ThemeContext } from './theme/theme';

/** Gives the screens their theme and the provider's mark, in the app and in the web's early view. */
export function ProviderLook({ children }: { children: ReactNode }): ReactNode {
  const theme = useAppearance();
  const portal = usePortal();
  const provider = useMemo(
    () => ({
      name: portal?.providerName ?? brand.name,
      sandbox: portal?.sandbox ?? false,
      logo: portal?.logo ? serverUrl + portal.logo : undefined,
    }),
    [portal],
  );
  return (
    <ThemeContext value={theme}>
      <ProviderContext value={provider}>{children}</ProviderContext>
    </ThemeContext>
  );
}
