import { SectionHeading } from '../shared/section-heading.jsx';
import { Screen, ScreenBody } from '../shell/screen.jsx';
import { BackButton } from '../shell/screen-header.jsx';
import { ExportOptions } from './export-options.jsx';
import { ImportOptions } from './import-options.jsx';
import { PublishCard } from './publish-card.jsx';

export function ImportExportScreen() {
  return (
    <Screen title="Import / Export" leading={<BackButton />}>
      <ScreenBody>
        <ImportOptions />
        <SectionHeading>Export</SectionHeading>
        <ExportOptions />
        <PublishCard />
      </ScreenBody>
    </Screen>
  );
}
