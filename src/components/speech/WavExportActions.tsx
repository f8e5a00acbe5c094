import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** In dp at font scale 1. The buttons stack when two do not fit. */
const MIN_BUTTON_WIDTH = 132;

/** The Speak sheet's bottom row. Progress and the result replace its buttons at the same height. */
export default function WavExportActions({
  request,
  onBeforeExport,
  children,
}: Props) {
  const { wavExporter } = useServices();
  const state = useStore(wavExporter);
  const { fontScale } = useWindowDimensions();
  const isCurrentScript =
    state.status !== 'idle' && state.scriptId === request?.scriptId;

  // A result that has been seen does not hide the buttons when the sheet reopens.
  useEffect(() => () => wavExporter.dismissResult(), [wavExporter]);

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
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      <View style={cellStyle}>{children}</View>
      <View style={cellStyle}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
  exportButton: { paddingHorizontal: spacing.sm },
});
