import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/layout';
import AppText from './AppText';
import EntranceView from './EntranceView';
import PrompterIllustration from './PrompterIllustration';

interface Props {
  /** Drawn on the illustration's badge. */
  icon: LucideIcon;
  title: string;
  message: string;
  /** The height that other content of the screen needs, in dp. The illustration gives way to it. */
  reservedHeight?: number;
  /** Actions under the message. */
  children?: ReactNode;
}

const MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION = 600;

/** An empty, refused or failed state, centered in the free space. Put it in a scroll view. */
export default function ListPlaceholder({
  icon,
  title,
  message,
  reservedHeight = 0,
  children,
}: Props) {
  const { height, fontScale } = useWindowDimensions();
  const hasIllustration =
    height / fontScale - reservedHeight >= MIN_WINDOW_HEIGHT_FOR_ILLUSTRATION;
  return (
    <EntranceView style={styles.placeholder}>
      {hasIllustration && <PrompterIllustration icon={icon} />}
      <View style={styles.text}>
        <AppText role="heading" variant="title" centered>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" centered>
          {message}
        </AppText>
      </View>
      {children}
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { width: '100%', maxWidth: 326, gap: spacing.sm },
});
