import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { CUT_DOWN, IMPORT_LIMITS } from '@rules/imports';
import { LIMITS } from '@rules/limits';
import { countOf } from '@rules/wording';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Card from '@/components/Card';
import ImportOutcome from '@/components/imports/ImportOutcome';
import Notice from '@/components/Notice';
import Screen, { Body, Footer } from '@/components/Screen';
import Text from '@/components/Text';
import { useSaveFile } from '@/components/useSaveFile';
import { useImportListMutation, usePreviewImportMutation } from '@/context/import-api';
import { pickSpreadsheet } from '@/device/pickers';
import { goTo } from '@/helpers/destinations';

const KINDS = {
  teachers: {
    noun: 'teacher',
    list: '/queue?list=teachers',
    guide: [
      'Each teacher needs a name, an email address and a phone number. With subjects, year groups and a postcode or town, they can match jobs. Dates of checks are read too.',
      'Import your schools first. If no postcodes are loaded, they help to place each teacher’s home.',
    ],
  },
  schools: {
    noun: 'school',
    list: '/schools',
    guide: [
      'Each school needs a name, a type and an address with its postcode. If no postcodes are loaded, give its latitude and longitude too.',
      'Or keep your schools’ rows of the government’s list, Get Information about Schools (GIAS). Those need no postcodes.',
    ],
  },
};

const LIMIT = `${IMPORT_LIMITS.rows.toLocaleString('en-GB')} rows and ${LIMITS.fileBytes / 2 ** 20} MB`;
const UNANSWERED = 'No reply came, and nothing was saved. Check your signal, and choose the file again';

/** An import whose reply is lost is sent again, and finds its own rows there. They still count as added. */
function sincePreview(preview, reply) {
  const fresh = new Set(preview.items.filter((item) => !item.existing).map((item) => item.row));
  const arrived = reply.items.filter((item) => fresh.has(item.row)).length;
  return reply.added < arrived && arrived === preview.added ? preview : reply;
}

function Guide({ kind }) {
  const save = useSaveFile();
  return (
    <Card title="Use the list that you have">
      <Text>{`A CSV or Excel (.xlsx) file with a row of headings, of up to ${LIMIT}. You see what it will add before anything is saved.`}</Text>
      {KINDS[kind].guide.map((words) => (
        <Text key={words}>{words}</Text>
      ))}
      <Button
        small
        online
        look="plain"
        icon="download-outline"
        title="Download a template"
        onPress={() => save({ path: `/coordinator/${kind}/template.csv`, name: kind })}
      />
    </Card>
  );
}

const NextSteps = ({ kind }) => (
  <ButtonRow>
    <Button small style={WIDE} title={`See ${kind}`} onPress={() => goTo(KINDS[kind].list)} />
    {kind === 'schools' && (
      <Button
        small
        style={WIDE}
        look="accent"
        title="Import teachers"
        onPress={() => router.setParams({ kind: 'teachers' })}
      />
    )}
  </ButtonRow>
);

function Importing({ kind }) {
  const { noun } = KINDS[kind];
  const [preview] = usePreviewImportMutation();
  const [importList, { isLoading: adding }] = useImportListMutation();
  const [{ file, outcome, error, done }, setProgress] = useState({});

  async function choose() {
    const picked = await pickSpreadsheet(CUT_DOWN[kind]).catch((refusal) => setProgress({ error: refusal }));
    if (!picked) return;
    setProgress({ file: picked });
    const reply = await preview({ kind, file: picked, params: { dry_run: true } });
    setProgress({ file: picked, outcome: reply.data, error: reply.error });
  }
  async function add() {
    const reply = await importList({ kind, file }).unwrap();
    setProgress({ file, outcome: sincePreview(outcome, reply), done: true });
  }
  const ready = !done && outcome?.added > 0;

  return (
    <>
      <Body key={done}>
        {file && <Text kind="heading">{file.name}</Text>}
        {error && (
          <Notice
            tone="bad"
            title="This file was not read"
            detail={error.code === 'unsure' ? UNANSWERED : error.message}
          />
        )}
        {outcome ? <ImportOutcome noun={noun} outcome={outcome} done={done} /> : <Guide kind={kind} />}
      </Body>
      <Footer>
        {ready && <Button online guard title={`Add ${countOf(outcome.added, noun)}`} onPress={add} />}
        {done && <NextSteps kind={kind} />}
        <Button
          online
          small={ready || done}
          look={ready || done ? 'plain' : 'main'}
          icon="document-outline"
          title={file ? 'Choose a file again' : 'Choose a file'}
          disabled={adding}
          onPress={choose}
        />
      </Footer>
    </>
  );
}

export default function ImportScreen() {
  const kind = useLocalSearchParams().kind === 'schools' ? 'schools' : 'teachers';
  return (
    <Screen title={`Import ${kind}`}>
      <Importing key={kind} kind={kind} />
    </Screen>
  );
}
