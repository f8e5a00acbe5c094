import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../src/components/ui';
import { sizes } from '../../src/constants/layout';

/** An `IconButton` that may shrink below 48 dp, as the window's buttons do. */
export default function WindowButton(props: ComponentProps<typeof IconButton>) {
  return (
    <IconButton
      iconSize={sizes.smallIcon}
      size={40}
      {...props}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 0, minHeight: 0 },
});
