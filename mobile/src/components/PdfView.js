import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import PdfFailed from './PdfFailed';

export default function PdfView({ uri }) {
  const [failed, setFailed] = useState(false);
  if (failed) return <PdfFailed />;
  return <Pdf source={{ uri }} trustAllCerts={false} style={styles.pdf} onError={() => setFailed(true)} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
