import { Redirect, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import Loaded from '@/components/Loaded';
import PdfView from '@/components/PdfView';
import Screen from '@/components/Screen';
import ServerImage from '@/components/ServerImage';
import { useFileQuery } from '@/context/account-api';

// The path comes from a link, and the request carries the user's token, so it must be one of our own files.
const OUR_FILES = /^\/(documents\/[\w-]+|jobs\/[\w-]+\/lesson-plan(\?file=[\w.-]+)?)$/;

/** A lesson plan or a document. */
export default function FileScreen() {
  const { path, title = 'File' } = useLocalSearchParams();
  const ours = OUR_FILES.test(path);
  const query = useFileQuery(path, { skip: !ours, refetchOnMountOrArgChange: false });
  if (!ours) return <Redirect href="/" />;
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {({ uri, isPdf }) =>
          isPdf ? (
            <PdfView uri={uri} title={title} />
          ) : (
            <ServerImage path={path} alt={title} contentFit="contain" style={styles.picture} />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1 } });
