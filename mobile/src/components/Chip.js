import { StyleSheet } from 'react-native';
import { palette, TOUCH } from '@/helpers/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** A value that can be chosen or, with `removable`, one that has been. A checkbox shows `icon` until it is chosen. */
export default function Chip({ title, chosen, removable, role = 'radio', icon = 'add', ...props }) {
  const state = removable ? { label: `Remove ${title}` } : { role, 'aria-checked': Boolean(chosen) };
  return (
    <Touchable style={[styles.chip, removable && styles.removable, chosen && styles.chosen]} {...state} {...props}>
      {chosen && <Icon name="checkmark" size={16} color={palette.paper} />}
      {/* Holds the tick's place, so that choosing one of many does not shuffle the rest. */}
      {!chosen && role === 'checkbox' && <Icon name={icon} size={16} />}
      <Text kind="smallStrong" color={chosen ? palette.paper : palette.ink}>
        {title}
      </Text>
      {removable && <Icon name="close" size={18} />}
    </Touchable>
  );
}

/** Narrows a list while it is chosen. */
export const Filter = (props) => <Chip role="checkbox" icon="filter" {...props} />;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: 12,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.field,
  },
  removable: { borderColor: palette.meadow, backgroundColor: palette.mist },
  chosen: { borderColor: palette.leafDeep, backgroundColor: palette.leafFill },
});
