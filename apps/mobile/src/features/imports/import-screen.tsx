import { MAX_IMPORT_FILE_MB } from '@focus/client';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import Table from 'lucide-react-native/icons/table';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Footnote } from '../../ui/footnote';
import { RowGroup, Section } from '../../ui/panel';
import { IconTile, Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { ImportSteps } from './import-steps';
import { PastImports } from './past-imports';
import { ProgressStep } from './progress-step';
import { useImportFile } from './use-import-file';

export function ImportScreen() {
  const { file, pick, ...controls } = useImportFile();
  const { reading, failure } = controls;

  if (file) return <ImportSteps file={file} {...controls} />;
  if (reading.percent !== undefined) return <ProgressStep task="reading" {...reading} />;

  return (
    <Screen
      title="Import"
      footer={
        <>
          {failure !== undefined && <Banner tone="danger" message={failure} />}
          <Button label="Choose a file" icon={FileUp} onPress={pick} />
        </>
      }
    >
      <Section title="Bring your history">
        <RowGroup>
          <Row
            title="Toggl Track, Clockify or Harvest"
            subtitle="Export the detailed time report as CSV"
            leading={<IconTile glyph={Clock} />}
          />
          <Row
            title="Trello"
            subtitle="Export a board as JSON"
            leading={<IconTile glyph={SquareKanban} />}
          />
          <Row
            title="A spreadsheet"
            subtitle="Save it as CSV, and match its columns here"
            leading={<IconTile glyph={Table} />}
          />
        </RowGroup>
        <Footnote>
          You see what a file holds before anything is added, and you can undo it afterwards. Up to{' '}
          {MAX_IMPORT_FILE_MB} MB.
        </Footnote>
      </Section>
      <PastImports />
    </Screen>
  );
}
