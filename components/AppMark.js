import { Image, StyleSheet } from 'react-native';

import { radii } from '../styles/tokens';

export function AppMark() {
  return <Image aria-hidden source={require('../assets/icon.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: 72, height: 72, borderRadius: radii.card },
});
