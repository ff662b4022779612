import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useActions } from '../../hooks/useUser.js';
import { colors } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { Banner } from '../base/Banner.js';
import { Button } from '../base/Button.js';
import { Row } from '../base/Layout.js';

const RETRY_TITLES_BY_CODE = { 'edit-superseded': 'Use mine', 'booking-deleted': 'Add it back' };

function RefusedEdit({ mutation }) {
  const { discardRefusedMutation, retryRefusedMutation } = useActions();
  const [retryEdit] = useAsyncAction(() => retryRefusedMutation(mutation));
  return (
    <Banner
      icon="alert-circle"
      color={colors.danger}
      text={`Your change to ${mutation.label} wasn’t saved`}
      detail={getErrorMessage(mutation.refusal)}
    >
      <Row gap={0} style={styles.actions}>
        <Button
          isCompact
          variant="dangerText"
          title="Discard"
          onPress={() => discardRefusedMutation(mutation)}
        />
        <Button
          isCompact
          variant="text"
          title={RETRY_TITLES_BY_CODE[mutation.refusal.code] ?? 'Try again'}
          onPress={retryEdit}
        />
      </Row>
    </Banner>
  );
}

/** A banner for each of `mutations` that the server refused, offering to retry or discard it. */
export function RefusedEdits({ mutations }) {
  return mutations
    .filter(({ refusal }) => refusal)
    .map((mutation) => <RefusedEdit key={mutation.id} mutation={mutation} />);
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end', marginBottom: -8, marginRight: -8 },
});
