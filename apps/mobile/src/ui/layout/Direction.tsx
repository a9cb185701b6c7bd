import { createContext, type ReactNode, useContext } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const RtlContext = createContext(false);

export const useIsRtl = (): boolean => useContext(RtlContext);

/** A view that sets which side is the start for everything inside it. */
export function Direction({
  direction,
  style,
  ...rest
}: ViewProps & { direction: 'ltr' | 'rtl' }): ReactNode {
  const props = Platform.OS === 'web' ? { dir: direction, style } : { style: [{ direction }, style] };
  return (
    <RtlContext value={direction === 'rtl'}>
      <View {...props} {...rest} />
    </RtlContext>
  );
}

/** Keeps compasses, dials and the moon from mirroring. */
export const LeftToRight = (props: ViewProps): ReactNode => <Direction direction="ltr" {...props} />;
