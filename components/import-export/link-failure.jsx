import { ImportError } from '../../domain/import-input.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';

const LINK_FAILURES = {
  roster_not_found: {
    icon: 'link-variant-remove',
    title: 'Link not found',
    message: 'Check that the whole link was copied, or ask the coach for a new one.',
  },
  roster_revoked: {
    icon: 'link-variant-off',
    title: 'This link was revoked',
    message: 'The coach stopped sharing this roster. Ask them for a new link.',
  },
};

/** Explains why a roster link could not be loaded. */
export function LinkFailure({ error, onRetry }) {
  if (error instanceof ImportError) {
    return (
      <EmptyState
        icon="file-alert-outline"
        tone="danger"
        title="This roster can’t be read"
        message={error.message}
      />
    );
  }
  if (error.code in LINK_FAILURES) {
    return <EmptyState tone="muted" {...LINK_FAILURES[error.code]} />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      tone="muted"
      title="Can’t reach Dewsplit"
      message="Check your connection and try again."
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
