import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useIsRtl } from '@/ui';

export interface PagerProps {
  pages: { key: string; content: ReactNode }[];
  index: number;
  onChange: (index: number) => void;
}

/** Full-screen pages that are swiped sideways. Only the visible one is there for a screen reader. */
export function Pager({ pages, index, onChange }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const shown = useRef(index);
  useEffect(() => {
    if (shown.current !== index) pager.current?.setPageWithoutAnimation(index);
    shown.current = index;
  }, [index]);

  return (
    <PagerView
      // The native pager keeps its position by number, so it starts afresh when the pages change.
      key={pages.map(({ key }) => key).join()}
      ref={pager}
      testID="pager"
      initialPage={index}
      layoutDirection={useIsRtl() ? 'rtl' : 'ltr'}
      onPageSelected={({ nativeEvent: { position } }) => {
        shown.current = position;
        onChange(position);
      }}
      style={{ flex: 1 }}
    >
      {pages.map(({ key, content }, at) => (
        <View
          key={key}
          collapsable={false}
          aria-hidden={at !== index}
          style={{ width: '100%', height: '100%' }}
        >
          {content}
        </View>
      ))}
    </PagerView>
  );
}
