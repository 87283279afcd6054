import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import Button from '@/components/Button';
import EmptyState, { Spinner } from '@/components/EmptyState';
import Interlude from '@/components/Interlude';
import { finishSignIn } from '@/context/sign-in';
import { problemOf } from '@/helpers/problems';

/** Where the server's sign-in page sends the browser back to. */
export default function CallbackScreen() {
  const { code, state } = useLocalSearchParams();
  const signedIn = useSelector((all) => all.session.status === 'signed_in');
  const [{ settled, problem }, setOutcome] = useState({});

  useEffect(() => {
    finishSignIn({ code, state }).then(
      () => setOutcome({ settled: true }),
      (error) => setOutcome({ settled: true, problem: problemOf(error).message }),
    );
  }, [code, state]);

  if (settled && signedIn) return <Redirect href="/" />;
  return (
    <Interlude>
      {problem ? (
        <EmptyState icon="alert-circle-outline" title={problem}>
          <Button title="Start again" onPress={() => router.replace('/welcome')} />
        </EmptyState>
      ) : (
        <Spinner />
      )}
    </Interlude>
  );
}
