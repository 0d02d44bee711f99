import { isReferenceOnly, MAX_PENALTY_PCT, PENALTY_CAP_SCORE } from '../../domain/heat.js';
import { Notice } from '../feedback/notice.jsx';

/** The banner that accompanies paces above the cap. Renders nothing for other `conditions`. */
export function HeatWarning({ conditions }) {
  if (!isReferenceOnly(conditions)) return null;
  return (
    <Notice
      variant="danger"
      title="Running not recommended"
      message={`The heat score is above ${PENALTY_CAP_SCORE}. Paces show the ${MAX_PENALTY_PCT}% cap, for reference only.`}
    />
  );
}
