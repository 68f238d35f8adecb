import { onlineManager } from '@tanstack/react-query';
import { Component, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Spinner } from '@/components/common';
import { colors } from '@/constants/theme';
import { reloadPage } from '@/device/page';
import { i18n } from '@/i18n';

/** Waits for a screen's code, and keeps a fault in one screen from blanking the app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  private readonly retry = () => {
    // React remembers code that failed to load, so a browser has to start again.
    if (onlineManager.isOnline()) reloadPage();
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={i18n.t('shell.crashed')}
          hint={i18n.t('shell.crashedHint')}
          action={{ label: i18n.t('common.retry'), onPress: this.retry }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
