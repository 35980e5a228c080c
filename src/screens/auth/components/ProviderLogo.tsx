import type { ReactElement } from 'react';
import { SvgXml } from 'react-native-svg';
import providerLogos from '../../../data/providerLogos.json';
import type { IdentityProviderName } from '../../../services/identity';
import { sizes, useTheme } from '../../../theme';

type Props = { name: IdentityProviderName };

export function ProviderLogo({ name }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <SvgXml
      xml={providerLogos[name]}
      width={sizes.icon}
      height={sizes.icon}
      fill={colors.onSurface}
    />
  );
}
