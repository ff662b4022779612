import { useCopyText } from '../../hooks/useCopyText.js';
import { colors } from '../../styles/tokens.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** Shows `value` under `label` and copies it on tap. `subject` names it in the snackbar. */
export function CopyCard({ label, value, subject, gradient, valueStyle }) {
  const copyText = useCopyText();
  return (
    <Card
      gradient={gradient}
      label={`Copy ${subject.toLowerCase()} ${value}`}
      onPress={() => copyText(value, subject)}
    >
      <Row>
        <Column isFlexible gap={4}>
          <Text variant="label">{label}</Text>
          <Text variant="strong" color={colors.brightAccent} style={valueStyle}>
            {value}
          </Text>
        </Column>
        <Icon name="copy-outline" size={22} color={colors.accent} />
      </Row>
    </Card>
  );
}
