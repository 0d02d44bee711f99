import { useFormik } from 'formik';
import { athleteSchema } from '../../domain/athlete.js';
import { buildPrCard } from '../../domain/cards.js';
import { parsePr } from '../../domain/pr.js';
import { normalizeLine } from '../../domain/text.js';
import { useDiscardGuard } from '../../hooks/use-discard-guard.js';
import { buildPrValues, validatePrValues } from '../../hooks/use-pr-form.js';
import { navigateBack } from '../../services/navigation.js';
import { showSuccessToast } from '../../services/toast.js';
import { useRosterStore } from '../../store/roster-store.js';
import { openSharePreview } from '../../store/share-store.js';
import { getTextFieldProps } from '../forms/formik-field.js';
import { PrFields } from '../forms/pr-fields.jsx';
import { SwitchRow } from '../forms/switch-row.jsx';
import { TextField } from '../forms/text-field.jsx';
import { Button } from '../shared/button.jsx';
import { Card, RowGroup } from '../shared/card.jsx';
import { IconButton } from '../shared/icon-button.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { GroupField } from './group-field.jsx';
import { deleteWithConfirmation } from './roster-actions.js';

const TEXT_FIELDS_SCHEMA = athleteSchema.pick(['name', 'group']);

/** Edits `athlete`, or adds one if it is undefined. */
export function AthleteForm({ athlete, initialPr }) {
  const addAthlete = useRosterStore((state) => state.addAthlete);
  const updateAthletes = useRosterStore((state) => state.updateAthletes);
  const formik = useFormik({
    initialValues: {
      name: athlete?.name ?? '',
      group: athlete?.group ?? '',
      isNewPr: false,
      ...buildPrValues(initialPr),
    },
    validationSchema: TEXT_FIELDS_SCHEMA,
    validate: validatePrValues,
    onSubmit: saveAthlete,
  });
  const disableGuard = useDiscardGuard(formik.dirty);

  function saveAthlete({ name, group, prDistance, prTime, isNewPr }) {
    const fields = { name: normalizeLine(name), group, ...parsePr(prDistance, prTime).pr };
    if (athlete) updateAthletes([athlete.id], fields);
    else addAthlete(fields);
    showSuccessToast(athlete ? 'Athlete saved' : 'Athlete added');

    disableGuard();
    navigateBack();
    if (isNewPr) openSharePreview(buildPrCard(fields, athlete));
  }

  async function deleteAthlete() {
    if (!(await deleteWithConfirmation([athlete]))) return;
    disableGuard();
    navigateBack();
  }

  return (
    <Screen
      title={athlete ? 'Edit athlete' : 'Add athlete'}
      leading={<BackButton />}
      actions={
        athlete && (
          <IconButton label="Delete athlete" icon="trash-can-outline" onPress={deleteAthlete} />
        )
      }
      footer={
        <Button
          label="Save athlete"
          icon="check"
          disabled={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      }
    >
      <ScreenBody>
        <Card>
          <TextField
            label="Name"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            {...getTextFieldProps(formik, 'name')}
          />
          <GroupField formik={formik} />
        </Card>
        <Card>
          <PrFields formik={formik} timeLabel="PR" />
        </Card>
        <RowGroup>
          <SwitchRow
            icon="trophy-outline"
            label="New PR"
            description="Make a card to share when you save"
            value={formik.values.isNewPr}
            onChange={(isNewPr) => formik.setFieldValue('isNewPr', isNewPr)}
          />
        </RowGroup>
      </ScreenBody>
    </Screen>
  );
}
