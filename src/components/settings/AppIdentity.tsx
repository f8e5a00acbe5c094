import { StyleSheet, View } from 'react-native';
import { APP_VERSION } from '../../constants/appInfo';
import { spacing } from '../../constants/layout';
import { AppText } from '../ui';
import LogoMark from '../ui/LogoMark';

export default function AppIdentity() {
  return (
    <View style={styles.identity}>
      <LogoMark size={88} />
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
