import { router } from 'expo-router';
import { useState } from 'react';
import { useSessionEditor } from '../../hooks/use-session-editor.js';
import { useRosterStore } from '../../store/roster-store.js';
import { EmptyState } from '../feedback/empty-state.jsx';
import { Button } from '../shared/button.jsx';
import { ScreenBody } from '../shell/screen.jsx';
import { LogFrame } from './log-frame.jsx';
import { RunnerPickerSheet } from './runner-picker-sheet.jsx';
import { SessionEditor } from './session-editor.jsx';

function MissingRunner({ onSelectRunner }) {
  const hasAthletes = useRosterStore((state) => state.athletes.length > 0);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <LogFrame>
      <ScreenBody>
        <EmptyState
          icon="timer-outline"
          title="Start with a PR"
          message="Each rep is checked against the pace that a PR gives for today."
        >
          {hasAthletes && (
            <Button label="Choose an athlete" onPress={() => setIsPickerOpen(true)} />
          )}
          <Button
            label="Enter your PR"
            variant={hasAthletes ? 'secondary' : 'primary'}
            onPress={() => router.navigate('/')}
          />
        </EmptyState>
      </ScreenBody>
      {isPickerOpen && (
        <RunnerPickerSheet onChange={onSelectRunner} onClose={() => setIsPickerOpen(false)} />
      )}
    </LogFrame>
  );
}

export function LogSessionScreen() {
  const editor = useSessionEditor();
  return editor.session ? (
    <SessionEditor editor={editor} />
  ) : (
    <MissingRunner onSelectRunner={editor.selectRunner} />
  );
}
