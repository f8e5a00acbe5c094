import {
  type StyleProp,
  StyleSheet,
  type TextProps,
  View,
  type ViewStyle,
} from 'react-native';
import { spacing } from '../../constants/layout';
import AppText from './AppText';

interface Props {
  status: string;
  /** The script title or file name that `status` applies to, shown on one line. */
  subject: string;
  ellipsizeMode?: TextProps['ellipsizeMode'];
  style: StyleProp<ViewStyle>;
}

/** The two lines of a status banner, which TalkBack reads as one item. */
export default function StatusText({
  status,
  subject,
  ellipsizeMode,
  style,
}: Props) {
  return (
    <View accessible style={[styles.lines, style]}>
      <AppText variant="caption" weight="semibold">
        {status}
      </AppText>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        ellipsizeMode={ellipsizeMode}
        style={styles.subject}
      >
        {subject}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, paddingVertical: spacing.xs },
  subject: { textAlign: 'left' },
});
