import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import type { WavExportRequest } from '../../types/export';
import { Button } from '../ui';
import WavExportProgress from './WavExportProgress';
import WavExportResult from './WavExportResult';

interface Props {
  /** Null disables the export button. */
  request: WavExportRequest | null;
  onBeforeExport: () => void;
  /** The button to the left of the export button. */
  children: ReactNode;
}

/** The Speak sheet's bottom row. Progress and the result replace its buttons at the same height. */
export default function WavExportActions({
  request,
  onBeforeExport,
  children,
}: Props) {
  const { wavExporter } = useServices();
  const state = useStore(wavExporter);
  const isCurrentScript =
    state.status !== 'idle' && state.scriptId === request?.scriptId;

  function startExport(): void {
    if (request) {
      onBeforeExport();
      wavExporter.exportWav(request);
    }
  }

  if (state.status === 'running') {
    return (
      <WavExportProgress
        label={
          isCurrentScript ? 'Exporting audio' : `Exporting “${state.title}”`
        }
        percent={state.percent}
        onCancel={() => wavExporter.cancelExport()}
      />
    );
  }
  if (state.status === 'done' && isCurrentScript) {
    return (
      <WavExportResult
        fileName={state.file.name}
        onDismiss={() => wavExporter.dismissResult()}
      />
    );
  }
  const hasFailed = state.status === 'failed' && isCurrentScript;
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{children}</View>
      <View style={styles.cell}>
        <Button
          variant="secondary"
          icon={hasFailed ? RotateCw : Download}
          label={hasFailed ? 'Retry export' : 'Export .wav'}
          disabled={request === null}
          onPress={startExport}
          style={styles.exportButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
  exportButton: { paddingHorizontal: spacing.sm },
});
