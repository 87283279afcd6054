import { useFormikContext } from 'formik';
import { use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOCUMENT_KINDS } from '@rules/catalogue';
import { LIMITS } from '@rules/limits';
import { useAddDocumentMutation, useRemoveDocumentMutation } from '@/context/people-api';
import { pickFile, pickPhoto } from '@/device/pickers';
import { openFile } from '@/helpers/destinations';
import { problemOf } from '@/helpers/problems';
import { palette } from '@/helpers/theme';
import Button, { ButtonRow, IconButton, WIDE } from './Button';
import Card from './Card';
import { Chips, optionsOf } from './form/ChipsField';
import Field, { useFormField } from './form/Field';
import { usePendingWork } from './form/pending';
import { Refetch } from './Loaded';
import Progress from './Progress';
import Row from './Row';
import Text from './Text';

const sizeOf = (bytes) => (bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`);

export const DocumentRow = ({ document: { name, kind, size_bytes, file_path }, ...props }) => (
  <Row
    role="link"
    icon="document-text"
    title={name}
    detail={`${DOCUMENT_KINDS[kind]} · ${sizeOf(size_bytes)}`}
    onPress={() => openFile(file_path, 'Document')}
    {...props}
  />
);

/** The form's documents, whose number is its value `documents`. Each is uploaded as soon as it is picked. */
export default function Documents({ documents, expiring }) {
  const refetch = use(Refetch);
  const track = usePendingWork();
  const { validateForm } = useFormikContext();
  const { value: count, error } = useFormField('documents');
  const [add, { isLoading }] = useAddDocumentMutation();
  const [remove] = useRemoveDocumentMutation();
  const [kind, setKind] = useState('id');
  const [progress, setProgress] = useState(0);
  const [problem, setProblem] = useState();

  useEffect(() => void validateForm(), [count, validateForm]);

  // A document raises the application's version, so Submit must wait for the new copy too.
  const change = (sending) => track(sending.unwrap().then(refetch));

  async function upload(pick) {
    setProblem(undefined);
    setProgress(0);
    const file = await pick();
    const known = documents.map((document) => document.id);
    if (file) await change(add({ fields: { kind }, file, known, onProgress: setProgress }));
  }
  const attach = (pick) => () => upload(pick).catch((fault) => setProblem(problemOf(fault).message));

  const button = { small: true, online: true, look: 'plain', style: WIDE, disabled: isLoading };
  return (
    <Card title={`Documents (${documents.length} of ${LIMITS.documents})`}>
      {documents.map((document) => (
        <View key={document.id} style={styles.line}>
          <View style={styles.document}>
            <DocumentRow document={document} end={null} />
          </View>
          <IconButton
            guard
            icon="trash-outline"
            color={palette.redDeep}
            label={`Remove ${document.name}`}
            onPress={() => change(remove({ id: document.id }))}
          />
        </View>
      ))}
      {documents.length < LIMITS.documents && (
        <Field
          label="Add a document"
          hint={`A PDF or a picture, under 10 MB.${documents.length ? '' : ' You need at least one.'}`}
          error={problem ?? error}
        >
          <Chips label="Kind of document" options={optionsOf(DOCUMENT_KINDS)} value={kind} onChange={setKind} />
          <ButtonRow>
            <Button {...button} icon="attach" title="Choose a file" onPress={attach(pickFile)} />
            <Button {...button} icon="image-outline" title="Choose a photo" onPress={attach(pickPhoto)} />
          </ButtonRow>
          {isLoading && <Progress label="Uploading" done={progress} />}
        </Field>
      )}
      {expiring && (
        <Text kind="small" muted>
          {`If you leave this draft untouched for ${LIMITS.draftDays} days, its documents are removed.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  document: { flex: 1 },
});
