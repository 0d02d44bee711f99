import { calculateHeatScore, HEAT_POLICY_SCORE } from '../../domain/heat.js';
import { Notice } from '../feedback/notice.jsx';
import { HeatWarning } from './heat-warning.jsx';

/** The warnings for `reading`. Renders nothing up to HEAT_POLICY_SCORE. */
export function HeatAdvice({ reading }) {
  if (calculateHeatScore(reading) <= HEAT_POLICY_SCORE) return null;
  return (
    <>
      <HeatWarning conditions={reading} />
      <Notice
        variant="warning"
        message="Follow your school’s or race’s heat policy. This score is not a WBGT reading."
      />
    </>
  );
}
