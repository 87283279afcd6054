import { useState } from 'react';
import { DOCUMENT_KINDS } from '@rules/catalogue';
import { LIMITS } from '@rules/limits';
import { useAddDocumentMutation, useRemoveDocumentMutation } from '@/context/people-api';
import { pickFile, pickPhoto } from '@/device/pickers';
import { problemOf } from '@/helpers/problems';
import { palette } from '@/helpers/theme';
import Button, { ButtonRow, IconButton, WIDE } from './Button';
import Card from './Card';
import { Chips, optionsOf } from './form/ChipsField';
import Field from './form/Field';
import Progress from './Progress';
import Row from './Row';

export const describeDocument = ({ kind, size_bytes }) =>
  `${DOCUMENT_KINDS[kind]} · ${size_bytes < 2 ** 20 ? `${Math.ceil(size_bytes / 1024)} KB` : `${(size_bytes / 2 ** 20).toFixed(1)} MB`}`;

/** An applicant's documents. Each is uploaded as soon as it is picked. */
export default function Documents({ documents }) {
  const [add, { isLoading }] = useAddDocumentMutation();
  const [remove] = useRemoveDocumentMutation();
  const [kind, setKind] = useState('id');
  const [progress, setProgress] = useState(0);
  const [problem, setProblem] = useState();

  async function upload(pick) {
    setProblem(undefined);
    setProgress(0);
    const file = await pick();
    if (file) await add({ fields: { kind }, file, onProgress: setProgress }).unwrap();
  }
  const attach = (pick) => () => upload(pick).catch((error) => setProblem(problemOf(error).message));

  const button = { small: true, online: true, look: 'plain', style: WIDE, disabled: isLoading };
  return (
    <Card title={`Documents (${documents.length} of ${LIMITS.documents})`}>
      {documents.map((document) => (
        <Row key={document.id} icon="document-text" title={document.name} detail={describeDocument(document)}>
          <IconButton
            icon="trash-outline"
            color={palette.redDeep}
            label={`Remove ${document.name}`}
            onPress={() => remove({ id: document.id }).unwrap()}
          />
        </Row>
      ))}
      {documents.length < LIMITS.documents && (
        <Field label="Add a document" hint="A PDF or a picture, under 10 MB. You need at least one." error={problem}>
          <Chips label="Kind of document" options={optionsOf(DOCUMENT_KINDS)} value={kind} onChange={setKind} />
          <ButtonRow>
            <Button {...button} icon="attach" title="Choose a file" onPress={attach(pickFile)} />
            <Button {...button} icon="image-outline" title="Choose a photo" onPress={attach(pickPhoto)} />
          </ButtonRow>
          {isLoading && <Progress label="Uploading" done={progress} />}
        </Field>
      )}
    </Card>
  );
}
