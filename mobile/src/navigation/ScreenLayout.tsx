import { type ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { reportError } from '../services/reportError';
import { ScreenFrame } from './ScreenFrame';

export function renderScreenLayout(header: ReactNode, content: ReactNode) {
  return (
    <ScreenFrame>
      {header}
      <ErrorBoundary onError={(error) => reportError('render a screen', error)}>
        {content}
      </ErrorBoundary>
    </ScreenFrame>
  );
}
