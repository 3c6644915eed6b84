// Replaces a crashed tree with a screen that can render it again. Tracking and the upload queue
// run outside React, so they continue meanwhile.

import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext.js';
import { createErrorLogger } from '../../utils/errorLogger.js';
import ErrorState from '../ui/ErrorState.js';
import Screen from '../ui/Screen.js';

const logRenderError = createErrorLogger('Rendering');

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const { splash } = useDevice();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <Screen isScrollable>
      <ErrorState
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onRetry={onRetry}
      />
    </Screen>
  );
}

export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    logRenderError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
