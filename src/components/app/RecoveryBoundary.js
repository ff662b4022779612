import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '../../styles/tokens.js';
import { Button } from '../base/Button.js';
import { EmptyState } from '../base/EmptyState.js';
import { ScrollBody } from './Screen.js';

/** Replaces the screens after a render error. Recovering mounts them afresh, starting at Trips. */
export class RecoveryBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <SafeAreaView style={styles.frame}>
        <ScrollBody>
          <EmptyState
            icon="bandage-outline"
            title="Something went wrong"
            message="We couldn’t show that screen. Your trips and any unsent changes are safe."
          >
            <Button title="Back to my trips" onPress={() => this.setState({ hasFailed: false })} />
          </EmptyState>
        </ScrollBody>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
});
