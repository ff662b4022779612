import { StyleSheet } from 'react-native';
import { isOutdated } from '../../../functions/domain/emergency.js';
import { formatDate } from '../../../functions/domain/format.js';
import { colors } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

function describeVerification(entry, today) {
  const date = entry.verifiedAt ? formatDate(entry.verifiedAt, 'd MMM yyyy') : null;
  if (isOutdated(entry, today)) {
    const text = `${date ? `From ${date}` : 'Undated'}, may have changed`;
    return { icon: 'time', color: colors.warning, text };
  }
  return entry.isVerified
    ? { icon: 'checkmark-circle', color: colors.success, text: `Verified on ${date}` }
    : { icon: 'help-circle', color: colors.secondaryText, text: `Not verified, listed on ${date}` };
}

function describeSources({ sources }) {
  return sources.length > 2
    ? `${sources[0]} and ${sources.length - 1} other sources`
    : sources.join(' and ');
}

/** The date and sources of an entry, and whether it can be called verified. */
export function SourceNote({ entry, today, style }) {
  const { icon, color, text } = describeVerification(entry, today);
  return (
    <Row gap={6} style={[styles.note, style]}>
      <Icon name={icon} size={15} color={color} style={styles.icon} />
      <Text variant="caption">
        {text} · {describeSources(entry)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  icon: { marginTop: 1 },
});
