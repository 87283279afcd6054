import { Fragment, startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

const ROWS_PER_BATCH = 15;
const AHEAD = '300% 0px';

/**
 * Takes FlatList's props. In a browser, FlatList draws and measures its rows within one frame as it scrolls. This draws
 * them well ahead, in a transition, which React spreads over many frames, and keeps what it has drawn.
 */
export default function LongList({ data, keyExtractor, renderItem, initialNumToRender, onEndReached, ...props }) {
  const scroller = useRef(null);
  const end = useRef(null);
  const [most, setMost] = useState(initialNumToRender);
  const drawn = Math.min(most, data.length);
  const whole = drawn === data.length;

  const nearEnd = useEffectEvent(() => {
    if (whole) onEndReached();
    else startTransition(() => setMost(drawn + ROWS_PER_BATCH));
  });
  useEffect(() => {
    const options = { root: scroller.current.getScrollableNode(), rootMargin: AHEAD };
    const observer = new IntersectionObserver((entries) => entries.at(-1).isIntersecting && nearEnd(), options);
    observer.observe(end.current);
    return () => observer.disconnect();
  }, [drawn, whole, onEndReached]);

  return (
    <ScrollView ref={scroller} contentContainerStyle={props.contentContainerStyle}>
      {props.ListHeaderComponent}
      {data.slice(0, most).map((item) => (
        <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
      ))}
      {!data.length && props.ListEmptyComponent}
      <View ref={end}>{props.ListFooterComponent}</View>
    </ScrollView>
  );
}
