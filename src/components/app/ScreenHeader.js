import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/tokens.js';
import { IconButton } from '../base/IconButton.js';
import { Column, Row } from '../base/Layout.js';
import { Text } from '../base/Text.js';

/** `isRoot` gives a large title and no back button. `actions` are IconButtons. */
export function ScreenHeader({ title, subtitle, actions, isRoot, onBack }) {
  const navigation = useNavigation();
  return (
    <Row gap={0} style={[styles.header, isRoot && styles.root]}>
      {!isRoot && (
        <IconButton
          icon="chevron-back"
          label="Back"
          size={26}
          color={colors.text}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <Column isFlexible gap={0}>
        {Boolean(title) && (
          <Text variant={isRoot ? 'hero' : 'title'} role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="caption" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 66, paddingVertical: 8, paddingLeft: 2, paddingRight: 8 },
  root: { paddingLeft: 18 },
});
