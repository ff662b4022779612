import { StyleSheet } from 'react-native';
import { formatCount } from '../../../functions/domain/text.js';
import { colors, getTint } from '../../styles/tokens.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';
import { Touchable } from '../base/Touchable.js';

export function VoteButton({ wishItem: { title, voteCount, hasVoted }, onPress }) {
  const color = hasVoted ? colors.brightAccent : colors.secondaryText;
  return (
    <Touchable
      role="checkbox"
      aria-checked={hasVoted}
      label={`Vote for ${title}, ${formatCount(voteCount, 'vote')}`}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.button, hasVoted && styles.voted]}
    >
      <Icon name={hasVoted ? 'heart' : 'heart-outline'} size={20} color={color} />
      <Text color={color} maxFontSizeMultiplier={1.4} style={styles.count}>
        {voteCount}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: 62,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  voted: { borderColor: colors.accent, backgroundColor: getTint(colors.accent) },
  count: { fontWeight: '700', fontVariant: ['tabular-nums'] },
});
