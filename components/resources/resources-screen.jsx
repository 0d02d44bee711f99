import { useState } from 'react';
import { SegmentedControl } from '../forms/segmented-control.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { MenuButton } from '../shell/screen-header.jsx';
import { CourseList } from './course-list.jsx';
import { MethodExplainer } from './method-explainer.jsx';
import { PaidTierPreview } from './paid-tier-preview.jsx';

const SECTIONS = [
  { value: 'method', label: 'Method', Content: MethodExplainer },
  { value: 'courses', label: 'Courses', Content: CourseList },
  { value: 'paidTier', label: 'Pro preview', Content: PaidTierPreview },
];

export function ResourcesScreen() {
  const [section, setSection] = useState('method');
  const { Content } = SECTIONS.find(({ value }) => value === section);
  return (
    <Screen title="Resources" leading={<MenuButton />}>
      <ScreenBody>
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={setSection}
        />
        <Content />
      </ScreenBody>
    </Screen>
  );
}
