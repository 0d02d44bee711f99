import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { MAX_REP_COUNT } from '../../domain/session.js';
import { confirmDiscard } from '../../hooks/use-discard-guard.js';
import { useSaveSessions } from '../../hooks/use-sessions.js';
import { showSuccessToast } from '../../services/toast.js';
import { Notice } from '../feedback/notice.jsx';
import { Button } from '../shared/button.jsx';
import { ScreenBody } from '../shell/screen.jsx';
import { EditRepSheet } from './edit-rep-sheet.jsx';
import { LogFrame } from './log-frame.jsx';
import { RepField, useRepForm } from './rep-form.jsx';
import { RepList } from './rep-list.jsx';
import { SessionSetup } from './session-setup.jsx';

/** The content does not fill the screen, so that every added rep changes its size. */
const CONTENT_STYLE = { flexGrow: 0 };

/** Sits in the footer, so that it stays on top of the keyboard however long the rep list grows. */
function RepEntry({ session, isSaving, onAddRep, onSave }) {
  const form = useRepForm({ session, onSubmit: onAddRep });
  const { values, submitForm, setErrors } = form.formik;
  const repCount = session.repSeconds.length;

  function saveIfFieldIsEmpty() {
    if (values.text.trim() === '') onSave();
    else setErrors({ text: 'Add this rep or clear it before you save.' });
  }

  return (
    <View className="gap-2.5">
      {repCount < MAX_REP_COUNT ? (
        <RepField
          form={form}
          label={`Rep ${repCount + 1}`}
          action={
            <Button
              label="Add"
              accessibilityLabel="Add rep"
              icon="plus"
              variant="secondary"
              className="min-w-24"
              onPress={submitForm}
            />
          }
        />
      ) : (
        <Notice message={`A session holds up to ${MAX_REP_COUNT} reps.`} />
      )}
      {repCount > 0 && (
        <Button
          label="Save session"
          icon="check"
          isLoading={isSaving}
          onPress={saveIfFieldIsEmpty}
        />
      )}
    </View>
  );
}

export function SessionEditor({ editor }) {
  const { session, setRepSeconds } = editor;
  const [editedRepIndex, setEditedRepIndex] = useState(null);
  const scrollRef = useRef(null);
  const isRepPendingRef = useRef(false);
  const hasReps = session.repSeconds.length > 0;

  const saveMutation = useSaveSessions((pageIndex) => {
    setRepSeconds([]);
    Keyboard.dismiss();
    showSuccessToast('Session saved');
    router.push({ pathname: '/session', params: { id: session.id, pageIndex } });
  });

  function addRep(seconds) {
    isRepPendingRef.current = true;
    setRepSeconds([...session.repSeconds, seconds]);
  }

  function scrollToNewRep() {
    if (isRepPendingRef.current) scrollRef.current.scrollToEnd();
    isRepPendingRef.current = false;
  }

  async function discardSession() {
    if (await confirmDiscard()) setRepSeconds([]);
  }

  return (
    <LogFrame
      onDiscard={hasReps && discardSession}
      footer={
        <RepEntry
          session={session}
          isSaving={saveMutation.isPending}
          onAddRep={addRep}
          onSave={() => saveMutation.mutate([session])}
        />
      }
    >
      <ScreenBody
        ref={scrollRef}
        contentContainerStyle={CONTENT_STYLE}
        onContentSizeChange={scrollToNewRep}
      >
        <SessionSetup editor={editor} />
        {hasReps && <RepList session={session} onPressRep={setEditedRepIndex} />}
      </ScreenBody>
      {editedRepIndex !== null && (
        <EditRepSheet
          session={session}
          repIndex={editedRepIndex}
          onChange={setRepSeconds}
          onClose={() => setEditedRepIndex(null)}
        />
      )}
    </LogFrame>
  );
}
