import { useState } from 'react';
import { View } from 'react-native';
import { buildColumns, hasRequiredColumns, suggestRoles } from '../../domain/table/columns.js';
import { quoteText } from '../../domain/text.js';
import { Notice } from '../feedback/notice.jsx';
import { DistancePicker } from '../forms/distance-picker.jsx';
import { SelectField } from '../forms/select-field.jsx';
import { Button } from '../shared/button.jsx';
import { Card } from '../shared/card.jsx';
import { Intro } from '../shared/intro.jsx';
import { ScreenBody } from '../shell/screen.jsx';
import { ImportFrame } from './import-frame.jsx';

const ROLE_OPTIONS = [
  { value: 'name', label: 'Full name' },
  { value: 'firstName', label: 'First name' },
  { value: 'lastName', label: 'Last name' },
  { value: 'group', label: 'Group' },
  { value: 'distance', label: 'Race distance' },
  { value: 'time', label: 'Time' },
  { value: 'ignore', label: 'Leave out' },
];

export function ColumnsQuestion({ sampleCells, onAnswer }) {
  const [roles, setRoles] = useState(() => suggestRoles(sampleCells));
  const isComplete = hasRequiredColumns(buildColumns(roles));

  /** A role belongs to one column, so it leaves the column that had it. */
  function assignRole(columnIndex, newRole) {
    const releasedRoles = roles.map((role) => (role === newRole ? 'ignore' : role));
    setRoles(releasedRoles.map((role, index) => (index === columnIndex ? newRole : role)));
  }

  return (
    <ImportFrame
      footer={<Button label="Continue" disabled={!isComplete} onPress={() => onAnswer(roles)} />}
    >
      <ScreenBody>
        <Intro
          title="What’s in each column?"
          message="Dewsplit found no headings that it knows. Check each column against this sample row."
        />
        <View className="gap-2">
          {sampleCells.map((cell, index) => (
            <SelectField
              key={index}
              label={`Column ${index + 1} · ${cell ? quoteText(cell) : 'empty'}`}
              options={ROLE_OPTIONS}
              value={roles[index]}
              onChange={(role) => assignRole(index, role)}
            />
          ))}
        </View>
        {!isComplete && <Notice message="Choose a name column and a time column." />}
      </ScreenBody>
    </ImportFrame>
  );
}

export function DistanceQuestion({ example, onAnswer }) {
  const [distance, setDistance] = useState(null);
  return (
    <ImportFrame
      footer={<Button label="Continue" disabled={!distance} onPress={() => onAnswer(distance)} />}
    >
      <ScreenBody>
        <Intro
          title="Which race was this?"
          message={`The table has times, such as ${quoteText(example.prTime)}, but no distance.`}
        />
        <Card>
          <DistancePicker value={distance} onChange={setDistance} />
        </Card>
      </ScreenBody>
    </ImportFrame>
  );
}
