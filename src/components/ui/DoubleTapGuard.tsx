import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Covers its earlier siblings after mounting, so that the second tap of a double tap misses them. */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
