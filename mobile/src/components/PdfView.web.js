import Button from './Button';
import { Footer } from './Screen';

// Some phone browsers show no PDF in a frame, so there is always a way to save it.
export default function PdfView({ uri, title }) {
  const save = () => Object.assign(document.createElement('a'), { href: uri, download: `${title}.pdf` }).click();
  return (
    <>
      <iframe src={`${uri}#navpanes=0&view=FitH`} title={title} style={{ flex: 1, border: 0 }} />
      <Footer>
        <Button title="Save a copy" icon="download-outline" look="plain" onPress={save} />
      </Footer>
    </>
  );
}
