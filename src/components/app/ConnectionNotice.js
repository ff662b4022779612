import { StyleSheet, View } from 'react-native';
import { useIsOffline, useSession } from '../../hooks/useApp.js';
import { colors, spacing } from '../../styles/tokens.js';
import { Banner } from '../base/Banner.js';
import { Chip } from '../base/Chip.js';

/** Says under the header that the app is offline, or read-only because sign-in is unreachable. */
export function ConnectionNotice() {
  const isOffline = useIsOffline();
  const status = useSession((session) => session.status);
  const retryRestore = useSession((session) => session.retryRestore);

  if (status === 'unreachable') {
    return (
      <View style={styles.notice}>
        <Banner
          icon="cloud-offline"
          color={colors.info}
          text="We can’t reach sign-in"
          detail="Your saved trips are read-only for now."
          actionLabel="Retry"
          onPress={retryRestore}
        />
      </View>
    );
  }
  if (!isOffline || status === 'signedOut') return null;
  return (
    <View role="status" style={[styles.notice, styles.centered]}>
      <Chip icon="cloud-offline" text="Offline" />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingBottom: 8 },
  centered: { alignItems: 'center' },
});
