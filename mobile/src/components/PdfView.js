import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import EmptyState from './EmptyState';

export default function PdfView({ uri }) {
  const [failed, setFailed] = useState(false);
  if (failed) return <EmptyState icon="alert-circle-outline" title="This PDF could not be shown" />;
  return (
    <Pdf
      source={{ uri, cacheFileName: 'viewing.pdf' }}
      trustAllCerts={false}
      style={styles.pdf}
      onError={() => setFailed(true)}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
