import type { ReactElement } from 'react';

import { closeScreen } from '@/common/close-screen';
import { KeyboardAvoidingContainer } from '@/ui/keyboard-avoiding-container';
import { ModalHeader } from '@/ui/modal-header';
import { Screen } from '@/ui/screen';

import { CityPicker } from './city-picker';

export function ChangeCityScreen(): ReactElement {
  return (
    <KeyboardAvoidingContainer>
      <Screen>
        <ModalHeader title="Work city" navigation="back" onClose={closeScreen} />
        <CityPicker onDone={closeScreen} />
      </Screen>
    </KeyboardAvoidingContainer>
  );
}
