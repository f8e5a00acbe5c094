import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Printer from 'lucide-react-native/icons/printer';
import { TEXT_DIRECTORY } from '../../constants/export';
import { useServices } from '../../hooks/useServices';
import type { ScriptSnapshot } from '../../types/script';
import { ListRow, ModalSheet } from '../ui';

interface Props {
  isVisible: boolean;
  script: ScriptSnapshot;
  onClose: () => void;
}

export default function ShareSheet({ isVisible, script, onClose }: Props) {
  const { scriptSharer } = useServices();
  return (
    <ModalSheet
      isVisible={isVisible}
      title="Share"
      onClose={onClose}
      isFullBleed
    >
      <ListRow
        icon={Copy}
        title="Copy"
        subtitle="The whole script, to the clipboard"
        onPress={() => {
          scriptSharer.copyScript(script);
          onClose();
        }}
      />
      <ListRow
        icon={FileText}
        title="Save text"
        subtitle={TEXT_DIRECTORY}
        onPress={() => {
          scriptSharer.saveText(script);
          onClose();
        }}
      />
      <ListRow
        icon={Printer}
        title="Print PDF"
        subtitle="A4 pages, numbered"
        onPress={() => {
          scriptSharer.printScript(script);
          onClose();
        }}
      />
    </ModalSheet>
  );
}
