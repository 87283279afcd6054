import { Image } from 'expo-image';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import PdfView from '@/components/PdfView';
import Screen, { Body, Footer } from '@/components/Screen';
import Zoom from '@/components/Zoom';
import { useDownloadQuery } from '@/context/file-api';
import { TYPES } from '@/device/file-types';
import { handOver, usesShareSheet } from '@/device/files';

// The path comes from a link, and the request carries the user's token, so it must be one of our own files.
const OUR_FILES = /^\/(documents\/[\w-]+|jobs\/[\w-]+\/lesson-plan(\?file=[\w.-]+)?)$/;

function ForAnotherApp({ file }) {
  return (
    <Body>
      <EmptyState
        icon="document-attach-outline"
        title={file.type === TYPES.pptx ? 'This is a PowerPoint presentation' : 'This is a Word document'}
        detail={usesShareSheet ? undefined : 'It will go to your downloads, and open from there.'}
      >
        <Button title="Open in another app" icon="open-outline" onPress={() => handOver(file)} />
      </EmptyState>
    </Body>
  );
}

function Viewer({ file, title }) {
  return (
    <>
      {file.type === TYPES.pdf ? (
        <PdfView uri={file.uri} />
      ) : (
        <Zoom>
          {(size) => (
            <Image
              source={file.uri}
              alt={title}
              accessibilityLabel={title}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={size}
            />
          )}
        </Zoom>
      )}
      <Footer>
        <Button
          title={usesShareSheet ? 'Save or share' : 'Save a copy'}
          icon="download-outline"
          look="plain"
          onPress={() => handOver(file)}
        />
      </Footer>
    </>
  );
}

/** A lesson plan or a document. */
export default function FileScreen() {
  const { path, title = 'File' } = useLocalSearchParams();
  const ours = OUR_FILES.test(path);
  const query = useDownloadQuery({ path, name: String(title) }, { skip: !ours, refetchOnMountOrArgChange: false });
  if (!ours) return <Redirect href="/" />;
  return (
    <Screen title={title}>
      <Loaded query={query}>
        {(file) =>
          [TYPES.docx, TYPES.pptx].includes(file.type) ? (
            <ForAnotherApp file={file} />
          ) : (
            <Viewer file={file} title={title} />
          )
        }
      </Loaded>
    </Screen>
  );
}
