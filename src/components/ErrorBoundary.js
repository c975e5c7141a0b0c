import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from './Screen';
import { MessageView } from './ui';

function ErrorScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageView
        icon="alert-circle-outline"
        title={t('renderError.title')}
        hint={t('renderError.hint')}
        action={{ title: t('renderError.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}

/** Replaces `children` with a message after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { onRestart, children } = this.props;
    return this.state.hasError ? (
      <ErrorScreen onRestart={onRestart} />
    ) : (
      children
    );
  }
}
