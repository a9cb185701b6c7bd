import { Children, createContext, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../text/typeContext';
import { space } from '../theme/tokens';

/** Tells a card to fill its cell, so that a row's cards are equally tall. */
export const InGridContext = createContext(false);

/** As many cells a row as fit. It needs no measuring, so nothing moves after the first paint. */
export function Grid({ minWidth = 136, children }: { minWidth?: number; children: ReactNode }): ReactNode {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useTextScale(), minWidth: 0 };
  return (
    <InGridContext value>
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.md }}>
        {Children.toArray(children).map((child, index) => (
          <View key={isValidElement(child) ? child.key : index} style={cell}>
            {child}
          </View>
        ))}
      </View>
    </InGridContext>
  );
}
