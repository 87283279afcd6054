import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { TIMESHEET_STATUSES } from '@rules/catalogue';
import { timesheetDecisionForm } from '@rules/forms';
import { formatDate } from '@rules/time';
import { countOf, lessonOf } from '@rules/wording';
import Button, { ButtonRow, WIDE } from '@/components/Button';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import NoteSheet from '@/components/form/NoteSheet';
import { TIMESHEET_TONES } from '@/components/jobs/states';
import PagedList from '@/components/PagedList';
import Row, { Fact, Wrap } from '@/components/Row';
import Screen from '@/components/Screen';
import Segments from '@/components/Segments';
import Tag from '@/components/Tag';
import { useDecideTimesheetMutation, useTimesheetsInfiniteQuery } from '@/context/timesheet-api';
import { showDone } from '@/context/toast';
import { useSteady } from '@/hooks/useSettled';

function Timesheet({ sheet, index }) {
  const dispatch = useDispatch();
  const [decide] = useDecideTimesheetMutation();
  const [querying, setQuerying] = useState(false);
  const { id, version, status, job, feedback } = sheet;
  // An approval is final too, and the next card slides into this one's place.
  const steady = useSteady(`${index} ${version}`);

  async function send(decision) {
    await decide({ ...decision, id, version }).unwrap();
    dispatch(showDone(`Timesheet ${decision.status}`));
  }

  return (
    <Card>
      <Row
        title={sheet.teacher_name ?? 'A deleted account'}
        detail={`${lessonOf(job)} · ${job.school.name} · ${formatDate(job.date, 'ddd D MMM YYYY')}`}
      />
      <Wrap>
        <Tag>{`Booked ${job.start_time}–${job.end_time}`}</Tag>
        <Tag tone={TIMESHEET_TONES[status]}>{`Claimed ${sheet.actual_start}–${sheet.actual_end}`}</Tag>
      </Wrap>
      <Fact icon="time-outline">{`${countOf(sheet.hours, 'hour')}, ${sheet.break_min ? `after a ${sheet.break_min} min break` : 'with no break'}`}</Fact>
      {Boolean(sheet.note) && <Fact icon="chatbox-outline">{sheet.note}</Fact>}
      {feedback && (
        <Fact icon="star-outline">
          {[`Rated ${feedback.rating} of 5`, feedback.comment].filter(Boolean).join(': ')}
        </Fact>
      )}
      {Boolean(sheet.coordinator_note) && <Fact icon="help-circle-outline">{`Query: ${sheet.coordinator_note}`}</Fact>}
      {status !== 'approved' && (
        <ButtonRow>
          <Button online look="plain" title="Query" onPress={() => setQuerying(true)} />
          <Button online title="Approve" deaf={!steady} style={WIDE} onPress={() => send({ status: 'approved' })} />
        </ButtonRow>
      )}
      {querying && (
        <NoteSheet
          title="Query this timesheet"
          schema={timesheetDecisionForm}
          fixed={{ status: 'queried' }}
          label="What needs checking?"
          action="Send query"
          onSubmit={send}
          onClose={() => setQuerying(false)}
        />
      )}
    </Card>
  );
}

export default function TimesheetsScreen() {
  const [status, setStatus] = useState('submitted');
  return (
    <Screen home title="Timesheets">
      <PagedList
        query={useTimesheetsInfiniteQuery({ status })}
        header={<Segments label="Status" options={TIMESHEET_STATUSES} value={status} onChange={setStatus} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={`No ${status} timesheets`}
            detail="Teachers send one after each job."
          />
        }
        renderItem={({ item, index }) => <Timesheet sheet={item} index={index} />}
      />
    </Screen>
  );
}
