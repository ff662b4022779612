import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** An icon, a title, one line and, as `children`, the next actions. Centres itself in free space. */
export function EmptyState({ icon, color = colors.accent, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <Icon name={icon} size={42} color={color} />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color={colors.secondaryText} align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <Column style={styles.actions}>{children}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 16,
    paddingBottom: 40,
  },
  halo: {
    width: 92,
    height: 92,
    marginBottom: 18,
    borderRadius: 46,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { marginTop: 6, maxWidth: 310 },
  actions: { marginTop: 24, alignSelf: 'stretch' },
});
