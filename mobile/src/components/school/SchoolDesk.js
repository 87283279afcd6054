import { useDispatch } from 'react-redux';
import { useArchiveSchoolMutation, useRestoreSchoolMutation } from '@/context/school-api';
import { showDone } from '@/context/toast';
import Button from '../Button';
import { useConfirm } from '../Confirm';
import Notice from '../Notice';
import DoNotSend from './DoNotSend';
import PhotoEditor from './PhotoEditor';

const ARCHIVED = 'It is left out of lists and takes no new jobs. Its jobs and timesheets stay as they are.';

function Archiving({ school: { id, name, archived_at } }) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const [archive] = useArchiveSchoolMutation();
  const [restore] = useRestoreSchoolMutation();

  async function putAway() {
    if (!(await confirm({ title: `Archive ${name}?`, message: ARCHIVED, yes: 'Archive' }))) return;
    await archive({ id }).unwrap();
    dispatch(showDone('School archived', name));
  }
  async function bringBack() {
    await restore({ id }).unwrap();
    dispatch(showDone('School restored', name));
  }

  if (!archived_at)
    return <Button online look="plain" icon="archive-outline" title="Archive school" onPress={putAway} />;
  return (
    <Notice icon="archive" title="This school is archived" detail={ARCHIVED}>
      <Button online small look="plain" title="Restore school" onPress={bringBack} />
    </Notice>
  );
}

/** The parts of a school's page that only coordinators see. */
export default function SchoolDesk({ school }) {
  return (
    <>
      <DoNotSend school={school} />
      <PhotoEditor school={school} />
      <Archiving school={school} />
    </>
  );
}
