import { Redirect } from 'expo-router';
import { useState } from 'react';
import { ImportError } from '../../domain/import-input.js';
import { planFileImport } from '../../domain/roster-merge.js';
import { useImportContent } from '../../hooks/use-import-content.js';
import { useImportStore } from '../../store/import-store.js';
import { useRosterStore } from '../../store/roster-store.js';
import { SkeletonRows } from '../feedback/skeleton-rows.jsx';
import { ScreenBody } from '../shell/screen.jsx';
import { ImportFrame, ImportRejection } from './import-frame.jsx';
import { LinkFailure } from './link-failure.jsx';
import { PlanPreview } from './plan-preview.jsx';
import { TableImport } from './table-import.jsx';

function FileImport({ athletes }) {
  const roster = useRosterStore((state) => state.athletes);
  const [mode, setMode] = useState('merge');
  return (
    <PlanPreview plan={planFileImport(roster, athletes, mode)} mode={mode} onChangeMode={setMode} />
  );
}

function SourceImport({ source, sequenceNumber }) {
  const { data: content, error, refetch } = useImportContent(source, sequenceNumber);

  if (content?.athletes?.length === 0) {
    return <ImportRejection message="There are no athletes in it." />;
  }
  if (content?.athletes) return <FileImport athletes={content.athletes} />;
  if (content) return <TableImport text={content.tableText} />;
  if (error && !source.slug) {
    return (
      <ImportRejection
        message={error instanceof ImportError ? error.message : 'The file couldn’t be opened.'}
      />
    );
  }
  return (
    <ImportFrame>
      <ScreenBody>
        {error ? (
          <LinkFailure error={error} onRetry={refetch} />
        ) : (
          <SkeletonRows label="Reading the roster" rowCount={6} />
        )}
      </ScreenBody>
    </ImportFrame>
  );
}

export function ImportPreviewScreen() {
  const { source, sequenceNumber } = useImportStore();
  if (!source) return <Redirect href="/import-export" />;
  return <SourceImport key={sequenceNumber} source={source} sequenceNumber={sequenceNumber} />;
}
