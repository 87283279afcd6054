import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { hideToast } from '@/context/toast';
import { BANNER } from '@/helpers/aim';
import { goTo } from '@/helpers/destinations';
import { MovingView, useReducedMotion } from '@/helpers/motion';
import { sceneChanged } from '@/helpers/scene';
import { COLUMN, easing, GUTTER, palette, tones } from '@/helpers/theme';
import { useOnTop } from '@/hooks/useOnTop';
import { Layer } from '@/hooks/usePressGuard';
import { useSettled } from '@/hooks/useSettled';
import { IconButton } from './Button';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const SHOWN_MS = { good: 3500, news: 6000, warn: 10_000, bad: 6000, plain: 6000 };
const NOTICE_MS = 15_000;

// It starts partly in sight, so that a result can be read from its first frame.
function Drop({ children }) {
  const lift = useSettled(0, 20, useReducedMotion() ? 0 : -10);
  const dropping = { ...easing('transform', 160), transform: [{ translateY: lift }] };
  return (
    <MovingView role="alert" style={[styles.toast, dropping]}>
      <Layer value={BANNER}>{children}</Layer>
    </MovingView>
  );
}

const selectToast = (state) => state.toast[0];

/**
 * The banner in sight. A sheet has a window of its own, so each draws this too, and only the topmost shows. A tap that
 * leads elsewhere calls `onLeave` first. While `pinned`, it leads nowhere.
 */
export function Banner({ pinned, onLeave }) {
  const toast = useSelector(selectToast);
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const onTop = useOnTop();

  if (!toast || !onTop) return null;
  const { fill, text, icon } = tones[toast.tone];
  function hide() {
    dispatch(hideToast(toast.id));
    sceneChanged();
  }
  // A tap meant for what it has just covered must not throw a notice away unread.
  const guard = toast.importance === 'notice';
  function open() {
    hide();
    if (!toast.opens || pinned) return;
    onLeave?.();
    goTo(toast.opens);
  }

  return (
    <Drop key={toast.id}>
      <LinearGradient colors={[text, fill]} style={[styles.gradient, { paddingTop: insets.top }]}>
        <View style={styles.row}>
          <Touchable guard={guard || Boolean(toast.opens)} style={styles.message} onPress={open}>
            <Icon name={icon} size={26} color={palette.paper} />
            <View style={styles.words}>
              <Text kind="strong" color={palette.paper}>
                {toast.title}
              </Text>
              {Boolean(toast.body) && (
                <Text kind="small" color={palette.paper} numberOfLines={4}>
                  {toast.body}
                </Text>
              )}
            </View>
          </Touchable>
          <IconButton guard={guard} icon="close" color={palette.paper} label="Dismiss" onPress={hide} />
        </View>
      </LinearGradient>
    </Drop>
  );
}

/** Results and alerts drop from the top, over whatever is open. */
export default function Toast() {
  const toast = useSelector(selectToast);
  const dispatch = useDispatch();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility([toast.title, toast.body].filter(Boolean).join('. '));
    const timer = setTimeout(
      () => dispatch(hideToast(toast.id)),
      toast.importance === 'notice' ? NOTICE_MS : SHOWN_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [toast, dispatch]);

  return <Banner />;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', top: 0, left: 0, right: 0 },
  gradient: { borderBottomLeftRadius: 20, borderBottomRightRadius: 20 },
  row: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingVertical: 10,
    paddingLeft: GUTTER,
  },
  words: { flex: 1 },
});
