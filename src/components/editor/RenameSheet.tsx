import { ModalSheet } from '../ui';
import RenameForm from './RenameForm';

interface Props {
  isVisible: boolean;
  customTitle: string | null;
  autoTitle: string;
  /** Null selects the automatic title. `onClose` is called next. */
  onSubmit: (customTitle: string | null) => void;
  onClose: () => void;
}

export default function RenameSheet({
  isVisible,
  customTitle,
  autoTitle,
  onSubmit,
  onClose,
}: Props) {
  return (
    <ModalSheet isVisible={isVisible} title="Rename script" onClose={onClose}>
      <RenameForm
        customTitle={customTitle}
        autoTitle={autoTitle}
        onSubmit={title => {
          onSubmit(title);
          onClose();
        }}
        onCancel={onClose}
      />
    </ModalSheet>
  );
}
