import { useRef } from 'react';
import type { TextInput } from 'react-native';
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
  const inputRef = useRef<TextInput>(null);
  return (
    <ModalSheet
      isVisible={isVisible}
      title="Rename script"
      onShow={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      <RenameForm
        customTitle={customTitle}
        autoTitle={autoTitle}
        inputRef={inputRef}
        onSubmit={title => {
          onSubmit(title);
          onClose();
        }}
        onCancel={onClose}
      />
    </ModalSheet>
  );
}
