import type { ReactElement } from 'react';

import { useCloseScreen } from '@/common/use-close-screen';
import { KeyboardAvoidingContainer } from '@/ui/keyboard-avoiding-container';
import { ModalHeader } from '@/ui/modal-header';
import { Screen } from '@/ui/screen';

import { CityPicker } from './city-picker';

export function ChangeCityScreen(): ReactElement {
  const closeScreen = useCloseScreen();

  return (
    <KeyboardAvoidingContainer>
      <Screen>
        <ModalHeader title="Work city" navigation="back" onClose={closeScreen} />
        <CityPicker onDone={closeScreen} />
      </Screen>
    </KeyboardAvoidingContainer>
  );
}
