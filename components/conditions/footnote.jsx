import { DISCLAIMER } from '../../domain/conditions-format.js';
import { AppText } from '../shared/app-text.jsx';

/** The disclaimer, and the attribution of fetched `conditions`. */
export function Footnote({ conditions }) {
  return (
    <AppText variant="caption" tone="muted" className="text-center">
      {conditions?.attribution ? `${DISCLAIMER}\n${conditions.attribution}` : DISCLAIMER}
    </AppText>
  );
}
