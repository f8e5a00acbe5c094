import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ScriptSummary } from '../../types/library';
import { formatCount } from '../../utils/formatting';
import { getDisplayTitle } from '../../utils/scriptText';
import { getTextDirection } from '../../utils/writingSystem';
import RenameSheet from '../editor/RenameSheet';
import { ConfirmationSheet, ListRow, ModalSheet } from '../ui';
import { quoteText } from './quoteText';
import { MENU_ITEMS, type ScriptCommandHandler } from './scriptCommands';

export type SheetName = 'menu' | 'rename' | 'delete';

interface Props {
  /** Stays set after a sheet closes, for its exit animation. */
  script: ScriptSummary;
  visibleSheet: SheetName | null;
  onCommand: ScriptCommandHandler;
  onRename: (scriptId: string, customTitle: string | null) => void;
  onDelete: (scriptId: string) => void;
  onClose: () => void;
}

export default function ScriptSheets({
  script,
  visibleSheet,
  onCommand,
  onRename,
  onDelete,
  onClose,
}: Props) {
  const title = getDisplayTitle(script);
  return (
    <>
      <ModalSheet
        isVisible={visibleSheet === 'menu'}
        title={title}
        titleDirection={getTextDirection(title)}
        onClose={onClose}
        isFullBleed
      >
        {MENU_ITEMS.map(({ command, label, icon }) => (
          <ListRow
            key={command}
            icon={icon}
            title={label}
            onPress={() => {
              onClose();
              onCommand(command, script);
            }}
          />
        ))}
      </ModalSheet>
      <RenameSheet
        isVisible={visibleSheet === 'rename'}
        customTitle={script.customTitle}
        autoTitle={script.autoTitle}
        onSubmit={customTitle => onRename(script.id, customTitle)}
        onClose={onClose}
      />
      <ConfirmationSheet
        isVisible={visibleSheet === 'delete'}
        title={`Delete ${quoteText(title)}?`}
        message={`Its ${formatCount(script.wordCount, 'word')} will be removed from this phone.`}
        confirmLabel="Delete"
        confirmIcon={Trash2}
        onConfirm={() => {
          onClose();
          onDelete(script.id);
        }}
        onClose={onClose}
      />
    </>
  );
}
