import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { parseRosterTable } from '../../domain/roster-table.js';
import { planTableImport } from '../../domain/table/plan-import.js';
import { useRosterStore } from '../../store/roster-store.js';
import { SwitchRow } from '../forms/switch-row.jsx';
import { RowGroup } from '../shared/card.jsx';
import { ImportRejection } from './import-frame.jsx';
import { PlanPreview } from './plan-preview.jsx';
import { ColumnsQuestion, DistanceQuestion } from './table-questions.jsx';

/** Ids are fixed per line, because a choice can refer to an athlete that an earlier line adds. */
function createIdsByLine({ athleteLines, errors }) {
  const lines = [...athleteLines, ...errors.map(({ line }) => line)];
  return new Map(lines.map((line) => [line, randomUUID()]));
}

function TablePlan({ table }) {
  const roster = useRosterStore((state) => state.athletes);
  const [options, setOptions] = useState(() => ({
    mode: 'merge',
    decisions: {},
    addsAthletes: true,
    updatesGroups: false,
    timestamp: new Date().toISOString(),
    newIdsByLine: createIdsByLine(table),
  }));
  const plan = useMemo(() => planTableImport(roster, table, options), [roster, table, options]);
  const { mode, decisions, addsAthletes, updatesGroups } = options;
  const hasNewNames = plan.changes.some(({ type }) => type === 'added' || type === 'excluded');
  const hasKnownNames = plan.changes.some(({ previous }) => previous);
  const updateOptions = (changes) => setOptions({ ...options, ...changes });

  return (
    <PlanPreview
      plan={plan}
      mode={mode}
      hasDecisions={Object.keys(decisions).length > 0}
      onChangeMode={(nextMode) => updateOptions({ mode: nextMode })}
      onDecide={(line, decision) =>
        updateOptions({ decisions: { ...decisions, [line]: { ...decisions[line], ...decision } } })
      }
    >
      {hasNewNames && hasKnownNames && (
        <RowGroup>
          <SwitchRow
            icon="account-plus-outline"
            label="Add new names"
            description="Turn off for results with other teams"
            value={addsAthletes}
            onChange={(isOn) => updateOptions({ addsAthletes: isOn })}
          />
        </RowGroup>
      )}
      {plan.changes.some(({ hasGroupConflict }) => hasGroupConflict) && (
        <RowGroup>
          <SwitchRow
            icon="account-switch-outline"
            label="Use the table’s groups"
            description="Some differ from the groups on your roster"
            value={updatesGroups}
            onChange={(isOn) => updateOptions({ updatesGroups: isOn })}
          />
        </RowGroup>
      )}
    </PlanPreview>
  );
}

/** Asks what the table `text` leaves unsaid, then previews it. */
export function TableImport({ text }) {
  const [answers, setAnswers] = useState({});
  const table = useMemo(() => parseRosterTable(text, answers), [text, answers]);
  const listErrors = (expectedCode) => table.errors.filter(({ code }) => code === expectedCode);
  const [tableError] = listErrors('invalid_table');
  const [headerError] = listErrors('no_header');
  const distanceErrors = listErrors('no_distance');

  if (tableError) return <ImportRejection message={tableError.message} />;
  if (headerError) {
    return (
      <ColumnsQuestion
        sampleCells={headerError.sampleCells}
        onAnswer={(columnRoles) => setAnswers({ columnRoles })}
      />
    );
  }
  if (distanceErrors.length > 0 && table.athletes.length === 0) {
    return (
      <DistanceQuestion
        example={distanceErrors[0].fields}
        onAnswer={(defaultDistance) => setAnswers({ ...answers, defaultDistance })}
      />
    );
  }
  return <TablePlan table={table} />;
}
