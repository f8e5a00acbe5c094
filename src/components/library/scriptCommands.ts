import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ScriptSummary } from '../../types/library';

type ScriptCommand =
  | 'openEditor'
  | 'openPrompter'
  | 'openMenu'
  | 'rename'
  | 'duplicate'
  | 'delete';

export type ScriptCommandHandler = (
  command: ScriptCommand,
  script: ScriptSummary,
) => void;

interface MenuItem {
  command: ScriptCommand;
  label: string;
  icon: LucideIcon;
}

/** The rows of the long-press sheet, which are also the card's TalkBack actions. */
export const MENU_ITEMS: MenuItem[] = [
  { command: 'rename', label: 'Rename', icon: PencilLine },
  { command: 'duplicate', label: 'Duplicate', icon: Copy },
  { command: 'delete', label: 'Delete', icon: Trash2 },
];
