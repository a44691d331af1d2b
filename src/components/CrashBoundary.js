import { Component } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../constants/theme';
import Button from './Button';
import EmptyState from './EmptyState';
import ScrollArea from './screen/ScrollArea';

/** Replaces a tree that failed to render, and mounts it again on request. */
class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <SafeAreaView style={styles.screen}>
        <StatusBar barStyle="dark-content" />
        <ScrollArea>
          <EmptyState
            icon="shovel-off"
            title="Something went wrong"
            message="Everything you saved is still on this phone."
          >
            <Button
              label="Reopen Yardmark"
              onPress={() => this.setState({ hasCrashed: false })}
            />
          </EmptyState>
        </ScrollArea>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spacing.lg, backgroundColor: colors.page },
});

export default CrashBoundary;
