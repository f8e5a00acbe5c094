import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import {
  AppBar,
  AppText,
  ListGroup,
  ListRow,
  ModalSheet,
  ScreenLayout,
} from '../components/ui';
import licenses from '../constants/licenses.json';

interface Props {
  onBack: () => void;
}

export default function LicensesScreen({ onBack }: Props) {
  const [selectedPackage, setSelectedPackage] = useState(licenses.packages[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <ScreenLayout
      scrollable
      header={<AppBar title="Open-source licenses" onBack={onBack} />}
    >
      <ListGroup title="Glidecue is built with">
        {licenses.packages.map(licensedPackage => (
          <ListRow
            key={`${licensedPackage.name}@${licensedPackage.version}`}
            title={licensedPackage.name}
            subtitle={`${licensedPackage.version} · ${licensedPackage.license}`}
            trailingIcon={ChevronRight}
            onPress={() => {
              setSelectedPackage(licensedPackage);
              setIsSheetVisible(true);
            }}
          />
        ))}
      </ListGroup>
      <ModalSheet
        isVisible={isSheetVisible}
        title={selectedPackage.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="caption" color="onSurfaceVariant">
          {licenses.texts[selectedPackage.textIndex]}
        </AppText>
      </ModalSheet>
    </ScreenLayout>
  );
}
