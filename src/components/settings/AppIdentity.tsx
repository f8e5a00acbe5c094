import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { APP_VERSION } from '../../constants/appInfo';
import { spacing } from '../../constants/layout';
import { brandColors } from '../../theme';
import { AppText } from '../ui';

/** The mark of assets/logo.svg, with the app's name, version and purpose. */
export default function AppIdentity() {
  return (
    <View style={styles.identity}>
      <Svg width={88} height={88} viewBox="0 0 108 108">
        <Rect width={108} height={108} rx={28} fill={brandColors.coral} />
        <Path
          d="M25 46l12 8-12 8z"
          fill={brandColors.white}
          stroke={brandColors.white}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <G strokeWidth={8} strokeLinecap="round">
          <Path d="M49 37h22M49 71h28" stroke={brandColors.black} />
          <Path d="M49 54h32" stroke={brandColors.white} />
        </G>
      </Svg>
      <AppText variant="display" style={styles.name}>
        Glidecue
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        Version {APP_VERSION}
      </AppText>
      <AppText color="onSurfaceVariant" centered style={styles.purpose}>
        A teleprompter that floats over any app and reads your script aloud.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.xxl },
  name: { marginTop: spacing.lg },
  purpose: { maxWidth: 320, marginTop: spacing.md },
});
